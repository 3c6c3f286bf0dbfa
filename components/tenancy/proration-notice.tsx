import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useFormats } from '@/lib/hooks/use-formats';
import type { Month } from '@/lib/rules/calendar';
import type { Proration } from '@/lib/rules/proration';

export function ProrationNotice({
  proration,
  month,
  action,
}: {
  proration: Proration;
  month: Month;
  action?: Action;
}) {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  const words = {
    ...proration,
    amount: money.format(proration.amount),
    month: dates.monthName(month),
  };
  return (
    <Notice icon="calendar" message={t('tenancy.prorated', words)} actions={action && [action]} />
  );
}
