import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ProBadge } from '@/components/paywall/locks';
import { FEATURE_ICONS, FEATURES } from '@/components/pro-records/features';
import { Columns } from '@/components/ui/columns';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Screen } from '@/components/ui/screen';

export default function MoreScreen() {
  const { t } = useTranslation();
  return (
    <Screen isTab wide title={t('shell.tabs.more')} subtitle={t('more.subtitle')}>
      <Columns
        first={
          <>
            <MenuGroup title={t('more.groups.people')}>
              <MenuRow
                icon="cash"
                tone="success"
                title={t('rent.title')}
                caption={t('more.rent')}
                onPress={() => router.push('/rent')}
              />
              <MenuRow
                icon="people"
                tone="info"
                title={t('tenants.title')}
                caption={t('more.tenants')}
                onPress={() => router.push('/tenants')}
              />
            </MenuGroup>
            <MenuGroup title={t('more.groups.figures')}>
              <MenuRow
                icon="bar-chart"
                title={t('figures.cashFlow')}
                caption={t('more.cashFlow')}
                badge={<ProBadge />}
                onPress={() => router.push('/cash-flow')}
              />
              <MenuRow
                icon="trending-up"
                title={t('figures.performance')}
                caption={t('more.performance')}
                badge={<ProBadge />}
                onPress={() => router.push('/performance')}
              />
            </MenuGroup>
          </>
        }
        second={
          <>
            <MenuGroup title={t('more.groups.records')}>
              {FEATURES.map((feature) => (
                <MenuRow
                  key={feature}
                  icon={FEATURE_ICONS[feature]}
                  tone="warning"
                  title={t(`${feature}.title`)}
                  caption={t(`more.${feature}`)}
                  badge={<ProBadge />}
                  onPress={() => router.push(`/${feature}`)}
                />
              ))}
            </MenuGroup>
            <MenuGroup title={t('more.groups.app')}>
              <MenuRow
                icon="notifications"
                tone="info"
                title={t('reminders.title')}
                caption={t('more.reminders')}
                badge={<ProBadge />}
                onPress={() => router.push('/reminders')}
              />
              <MenuRow
                icon="settings"
                tone="muted"
                title={t('settings.title')}
                caption={t('more.settings')}
                onPress={() => router.push('/settings')}
              />
            </MenuGroup>
          </>
        }
      />
    </Screen>
  );
}
