import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Initials } from '@/components/ui/initials';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import type { Dashboard } from '@/lib/db/dashboard';
import { useFormats } from '@/lib/hooks/use-formats';
import { useRowLimit } from '@/lib/hooks/use-row-limit';
import { useUpdateTenant } from '@/lib/hooks/use-tenants';
import { showToast } from '@/lib/stores/toast';

const BUTTON = { look: 'outline', small: true, className: 'grow' } as const;

export function EndedLeases({ tenants }: { tenants: Dashboard['endedLeases'] }) {
  const { t } = useTranslation();
  const { dates } = useFormats();
  const updateTenant = useUpdateTenant();
  const rowLimit = useRowLimit(3);
  if (tenants.length === 0) return null;

  const goMonthToMonth = (id: string, name: string) =>
    updateTenant.run({ id, status: 'active', leaseEnd: null }, () =>
      showToast({ kind: 'success', message: t('tenancy.nowMonthToMonth', { name }) }),
    );

  return (
    <Section title={t('tenancy.leasesEnded')} count={tenants.length} rowLimit={rowLimit}>
      {tenants.slice(0, rowLimit.limit).map(({ id, fullName, propertyName, leaseEnd }) => (
        <View key={id}>
          <Row
            leading={<Initials name={fullName} />}
            title={fullName}
            captions={[
              propertyName,
              leaseEnd && t('tenancy.endedOn', { date: dates.day(leaseEnd) }),
            ]}
            onPress={() => router.push(`/tenants/${id}`)}
          />
          <View className="flex-row flex-wrap gap-2 px-3.5 pb-3">
            <Button
              {...BUTTON}
              label={t('tenancy.renew')}
              onPress={() => router.push(`/tenants/${id}/renew`)}
            />
            <Button
              {...BUTTON}
              label={t('tenants.monthToMonth')}
              onPress={() => goMonthToMonth(id, fullName)}
            />
            <Button
              {...BUTTON}
              label={t('tenancy.movedOut')}
              onPress={() => router.push(`/tenants/${id}/move-out`)}
            />
          </View>
        </View>
      ))}
    </Section>
  );
}
