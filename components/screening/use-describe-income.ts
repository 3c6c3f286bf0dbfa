import { useTranslation } from 'react-i18next';

import type { ApplicantSummary } from '@/lib/db/applicants';
import { useFormats } from '@/lib/hooks/use-formats';
import { incomeMultiple } from '@/lib/rules/screening';

export function useDescribeIncome() {
  const { t } = useTranslation();
  const { number } = useFormats();
  return (applicant: ApplicantSummary) => {
    const multiple = incomeMultiple(applicant);
    return multiple === null
      ? undefined
      : t('screening.incomeMultiple', { multiple: number(multiple) });
  };
}
