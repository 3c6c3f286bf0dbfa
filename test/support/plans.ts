import { screen } from '@testing-library/react-native';

import { createBillingFake } from '@/dev/billing-fake';
import { useEntitlementStore } from '@/lib/stores/entitlement';

import { launch } from './launch';

export function launchPro(options = {}) {
  useEntitlementStore.setState({ source: 'yearly' });
  return launch({ billing: createBillingFake('yearly'), ...options });
}

/** The phone remembers a subscription that the store no longer has. */
export function launchLapsed(options = {}) {
  return launchPro({ billing: createBillingFake('none'), ...options });
}

export const paywall = () => screen.queryByRole('heading', { name: 'Room to grow.' });
