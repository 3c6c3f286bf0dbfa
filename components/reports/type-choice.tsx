import { useTranslation } from 'react-i18next';

import { ProBadge } from '@/components/paywall/locks';
import { RowsCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { Tappable } from '@/components/ui/tappable';
import { useHaptic } from '@/lib/hooks/use-haptic';
import { isProReport } from '@/lib/rules/limits';
import { useCanUsePro } from '@/lib/stores/entitlement';
import { RANGE_REPORTS } from '@/lib/validations/report';

export type RangeReport = (typeof RANGE_REPORTS)[number];

const TILES = {
  rentRoll: { icon: 'people', tone: 'info' },
  expenses: { icon: 'receipt', tone: 'warning' },
  rentReceived: { icon: 'cash', tone: 'success' },
  taxSummary: { icon: 'calculator', tone: 'accent' },
} as const;

export function TypeChoice({
  value,
  onChange,
}: {
  value: RangeReport;
  onChange: (type: RangeReport) => void;
}) {
  const { t } = useTranslation();
  const haptic = useHaptic();
  const canUsePro = useCanUsePro();

  function markOf(type: RangeReport) {
    if (isProReport(type) && !canUsePro) return <ProBadge />;
    return type === value ? (
      <Icon name="checkmark-circle" color="accent-text" size={22} />
    ) : (
      <Icon name="ellipse-outline" size={22} />
    );
  }

  return (
    <RowsCard>
      {RANGE_REPORTS.map((type) => (
        <Tappable
          key={type}
          role="radio"
          aria-checked={type === value}
          onPress={() => {
            haptic('selection');
            onChange(type);
          }}
        >
          <Row
            leading={<IconTile {...TILES[type]} />}
            title={t(`reports.types.${type}.title`)}
            captions={[t(`reports.types.${type}.caption`)]}
            trailing={markOf(type)}
          />
        </Tappable>
      ))}
    </RowsCard>
  );
}
