import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowsCard } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { Figure } from '@/components/ui/figure';
import { ProgressBar } from '@/components/ui/progress-bar';
import type { PropertySummary } from '@/lib/db/properties';
import { useFormats } from '@/lib/hooks/use-formats';

export function PropertyFigures({ property }: { property: PropertySummary }) {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  const { rentCollected, rentDue, monthlyRent, reminderDay, purchasePrice } = property;
  return (
    <RowsCard>
      <View className="gap-2.5 p-4">
        <Figure
          headline
          label={t('properties.collectedThisMonth')}
          value={money.format(rentCollected)}
          caption={t('rent.ofDue', { amount: money.format(rentDue) })}
        />
        <ProgressBar part={rentCollected} whole={rentDue} />
      </View>
      <View className="gap-2.5 p-4">
        <Fact label={t('properties.monthlyRent')} value={money.format(monthlyRent)} />
        <Fact
          label={t('properties.rentDue')}
          value={t('properties.dueDay', { count: reminderDay ?? 1, ordinal: true })}
        />
        {purchasePrice !== null && (
          <Fact label={t('properties.purchasePrice')} value={money.format(purchasePrice)} />
        )}
        <Fact label={t('tenancy.soldOn')} value={property.soldOn && dates.day(property.soldOn)} />
      </View>
    </RowsCard>
  );
}
