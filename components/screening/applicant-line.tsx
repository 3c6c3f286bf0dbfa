import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Initials } from '@/components/ui/initials';
import { Row } from '@/components/ui/row';
import type { ApplicantSummary } from '@/lib/db/applicants';
import { joinFacts } from '@/lib/rules/text';
import { CHECKLIST } from '@/lib/validations/applicant';

import { useDescribeIncome } from './use-describe-income';

const TONES = { pending: 'warning', approved: 'success', declined: 'muted' } as const;

type Props = { applicant: ApplicantSummary };

export function DecisionBadge({ applicant: { decision } }: Props) {
  const { t } = useTranslation();
  return <Badge label={t(`screening.decisions.${decision}`)} tone={TONES[decision]} />;
}

export function ApplicantLine({ applicant }: Props) {
  const { t } = useTranslation();
  const describeIncome = useDescribeIncome();
  const { id, fullName, score } = applicant;
  const done = CHECKLIST.filter((check) => applicant[check]).length;
  return (
    <Row
      leading={<Initials name={fullName} />}
      title={fullName}
      captions={[
        describeIncome(applicant),
        joinFacts(
          t('screening.checksDone', { done, all: CHECKLIST.length }),
          score !== null && t('common.scoreOf', { score }),
        ),
      ]}
      trailing={<DecisionBadge applicant={applicant} />}
      onPress={() => router.push(`/screening/${id}`)}
    />
  );
}
