import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { IconTile } from '@/components/ui/icon-tile';
import { ItemCard } from '@/components/ui/item-card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import type { PropertySummary } from '@/lib/db/properties';
import { useFormats } from '@/lib/hooks/use-formats';
import { fullAddress } from '@/lib/rules/address';

import { OccupancyBadge } from './occupancy-badge';

type Props = { property: PropertySummary; selected: boolean; onPress: () => void };

export function PropertyListItem({ property, ...card }: Props) {
  const { t } = useTranslation();
  const { money } = useFormats();
  return (
    <ItemCard {...card}>
      <Row
        leading={<IconTile icon="home" tone={property.isOccupied ? 'accent' : 'muted'} />}
        title={property.name}
        captions={[fullAddress(property)]}
        trailing={<OccupancyBadge property={property} />}
      />
      <View className="gap-2 px-3.5 pb-3.5">
        <Divider />
        <Fact label={t('properties.monthlyRent')} value={money.format(property.monthlyRent)} />
        {property.rentDue > 0 && (
          <>
            <ProgressBar part={property.rentCollected} whole={property.rentDue} />
            <Fact
              label={t('properties.collectedThisMonth')}
              value={money.format(property.rentCollected)}
            />
          </>
        )}
      </View>
    </ItemCard>
  );
}
