import { screen } from '@testing-library/react-native';

import { createBillingFake } from '@/dev/billing-fake';
import { useEntitlementStore } from '@/lib/stores/entitlement';
import { tap } from '@/test/support/landlord';
import { launch } from '@/test/support/launch';

test('Offline purchase', async () => {
  const billing = createBillingFake();
  billing.setConditions({ isOffline: true });
  await launch({ billing, url: '/paywall' });

  await tap('Yearly');

  expect(screen.getByRole('alert')).toHaveTextContent("You're offline, try again");
  expect(useEntitlementStore.getState().source).toBe('none');
});
