import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import type { InspectionSummary } from '@/lib/db/inspections';
import { useFormats } from '@/lib/hooks/use-formats';
import { joinFacts } from '@/lib/rules/text';

const TONES = { scheduled: 'warning', inProgress: 'info', completed: 'success' } as const;

type Props = { inspection: InspectionSummary };

export function InspectionBadge({ inspection: { status } }: Props) {
  const { t } = useTranslation();
  return <Badge label={t(`inspections.statuses.${status}`)} tone={TONES[status]} />;
}

export function InspectionLine({ inspection }: Props) {
  const { t } = useTranslation();
  const { dates } = useFormats();
  const { id, type, date, propertyName, score } = inspection;
  return (
    <Row
      leading={<IconTile icon="clipboard" />}
      title={t('inspections.heading', { type: t(`inspections.types.${type}`) })}
      captions={[
        propertyName,
        joinFacts(dates.day(date), score !== null && t('common.scoreOf', { score })),
      ]}
      trailing={<InspectionBadge inspection={inspection} />}
      onPress={() => router.push(`/inspections/${id}`)}
    />
  );
}
