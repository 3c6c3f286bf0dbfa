import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SendReminderButton } from '@/components/notes/send-reminder-button';
import { RentStatusBadge } from '@/components/rent/rent-status-badge';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { Initials } from '@/components/ui/initials';
import { Text } from '@/components/ui/text';
import { useFormats } from '@/lib/hooks/use-formats';

import type { TenantProps } from './tenant-route';

const STATUS_TONES = { active: 'success', notice: 'warning', former: 'muted' } as const;

export function TenantOverview({ tenant }: TenantProps) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { id, fullName, status, propertyName, balance, rentStatus } = tenant;
  return (
    <Card className="gap-4 p-4">
      <View className="flex-row items-center gap-3.5">
        <Initials name={fullName} large />
        <View className="flex-1 gap-1.5">
          <Text role="heading" variant="statistic">
            {fullName}
          </Text>
          <View className="flex-row flex-wrap items-center gap-2">
            <Badge label={t(`tenants.statuses.${status}`)} tone={STATUS_TONES[status]} />
            <Text variant="caption" tone="muted" className="max-w-full">
              {propertyName}
            </Text>
          </View>
        </View>
      </View>
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Figure
          headline
          label={t('tenants.balance')}
          value={money.format(balance)}
          caption={
            balance < 0 ? t('tenants.inCredit', { amount: money.format(-balance) }) : undefined
          }
        />
        <RentStatusBadge status={rentStatus} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          className="grow"
          label={t('rent.record')}
          icon="cash-outline"
          onPress={() => router.push({ pathname: '/payments/new', params: { tenantId: id } })}
        />
        {!tenant.deletedOn && <SecondAction tenant={tenant} />}
      </View>
    </Card>
  );
}

function SecondAction({ tenant }: TenantProps) {
  const { t } = useTranslation();
  if (tenant.rentStatus === 'late') return <SendReminderButton tenant={tenant} />;
  return (
    <Button
      label={t('notes.add')}
      icon="create-outline"
      look="outline"
      small
      className="grow"
      onPress={() => router.push(`/tenants/${tenant.id}/note`)}
    />
  );
}
