import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MarkPaidButton } from '@/components/rent/mark-paid-button';
import { RentStatusBadge } from '@/components/rent/rent-status-badge';
import { Initials } from '@/components/ui/initials';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import type { LateTenant } from '@/lib/db/rent-totals';
import { useFormats } from '@/lib/hooks/use-formats';
import { useRowLimit } from '@/lib/hooks/use-row-limit';
import { joinFacts } from '@/lib/rules/text';

export function LateTenants({ tenants }: { tenants: LateTenant[] }) {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  const rowLimit = useRowLimit(6);
  return (
    <Section
      title={t('dashboard.lateTenants')}
      count={tenants.length}
      emptyText={t('dashboard.nobodyLate')}
      rowLimit={rowLimit}
    >
      {tenants.slice(0, rowLimit.limit).map((tenant) => (
        <View key={tenant.id}>
          <Row
            leading={<Initials name={tenant.fullName} />}
            title={tenant.fullName}
            captions={[
              joinFacts(
                tenant.propertyName,
                tenant.status === 'former' && t('tenants.statuses.former'),
              ),
              t('rent.dueOn', { date: dates.day(tenant.lateSince) }),
              tenant.balance !== tenant.amountLate &&
                t('dashboard.balance', { amount: money.format(tenant.balance) }),
            ]}
            value={money.format(tenant.amountLate)}
            trailing={<RentStatusBadge status="late" />}
            onPress={() => router.push(`/tenants/${tenant.id}`)}
          />
          <MarkPaidButton tenantId={tenant.id} name={tenant.fullName} />
        </View>
      ))}
    </Section>
  );
}
