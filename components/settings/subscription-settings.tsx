import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useShowOutcome } from '@/components/paywall/use-show-outcome';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { useRestorePurchases } from '@/lib/hooks/use-billing';
import { useFormats } from '@/lib/hooks/use-formats';
import { useOpenLink } from '@/lib/hooks/use-open-link';
import { toDay } from '@/lib/rules/calendar';
import { useEntitlement, useEntitlementStore } from '@/lib/stores/entitlement';

const MANAGE_URL =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

export function SubscriptionSettings() {
  const { t } = useTranslation();
  const { dates } = useFormats();
  const entitlement = useEntitlement();
  const { source, lastCheckedAt } = useEntitlementStore();
  const restore = useRestorePurchases(useShowOutcome());
  const openLink = useOpenLink();
  const lastChecked = lastCheckedAt
    ? t('settings.lastChecked', { date: dates.day(toDay(new Date(lastCheckedAt))) })
    : undefined;

  return (
    <MenuGroup title={t('settings.groups.subscription')}>
      <MenuRow
        icon="sparkles"
        title={t(`settings.plans.${entitlement}`)}
        caption={t(`settings.sources.${source}`)}
        onPress={() => router.push('/paywall')}
      />
      {/* Also for Lifetime, which outranks a subscription but does not cancel it. */}
      {entitlement === 'pro' && (
        <MenuRow
          icon="card"
          tone="info"
          title={t('settings.manage')}
          caption={t('settings.manageCaption')}
          onPress={() => openLink(MANAGE_URL)}
        />
      )}
      <MenuRow
        icon="refresh"
        tone="info"
        title={t('paywall.restore')}
        caption={restore.isPending ? t('paywall.inProgress') : lastChecked}
        onPress={() => {
          if (!restore.isPending) restore.mutate();
        }}
      />
    </MenuGroup>
  );
}
