import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Initials } from '@/components/ui/initials';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { type Dashboard, LEASE_END_LOOKAHEAD_DAYS } from '@/lib/db/dashboard';
import { useFormats } from '@/lib/hooks/use-formats';
import { useRowLimit } from '@/lib/hooks/use-row-limit';
import { daysBetween } from '@/lib/rules/calendar';
import { useToday } from '@/lib/stores/today';

export function LeaseEnds({ tenants }: { tenants: Dashboard['leaseEnds'] }) {
  const { t } = useTranslation();
  const { dates } = useFormats();
  const today = useToday();
  const rowLimit = useRowLimit(5);
  return (
    <Section
      title={t('dashboard.leaseEnds')}
      count={tenants.length}
      emptyText={t('dashboard.noLeaseEnds', { days: LEASE_END_LOOKAHEAD_DAYS })}
      rowLimit={rowLimit}
    >
      {tenants
        .slice(0, rowLimit.limit)
        .map(
          ({ id, fullName, propertyName, leaseEnd }) =>
            leaseEnd && (
              <Row
                key={id}
                leading={<Initials name={fullName} />}
                title={fullName}
                captions={[propertyName, t('dashboard.endsOn', { date: dates.day(leaseEnd) })]}
                trailing={
                  <Badge
                    label={t('dashboard.endsIn', { count: daysBetween(today, leaseEnd) })}
                    tone="warning"
                  />
                }
                onPress={() => router.push(`/tenants/${id}`)}
              />
            ),
        )}
    </Section>
  );
}
