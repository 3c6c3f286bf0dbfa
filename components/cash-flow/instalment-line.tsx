import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import type { InstalmentSummary } from '@/lib/db/instalments';
import { useFormats } from '@/lib/hooks/use-formats';
import { joinFacts } from '@/lib/rules/text';

export function InstalmentLine({ instalment }: { instalment: InstalmentSummary }) {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  const tone = instalment.amount < 0 ? 'danger' : 'success';
  return (
    <Row
      leading={<IconTile icon="cash" tone={tone} />}
      title={instalment.tenantName}
      captions={[
        joinFacts(dates.day(instalment.paidOn), instalment.propertyName),
        t('rent.forMonth', { month: dates.month(instalment.periodMonth) }),
      ]}
      value={money.format(instalment.amount)}
      valueTone={tone}
      onPress={() => router.push(`/payments/${instalment.paymentId}`)}
    />
  );
}
