import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useProAction } from '@/components/paywall/locks';
import { RecordMenu } from '@/components/pro-records/record-menu';
import { DecisionBadge } from '@/components/screening/applicant-line';
import { useDescribeIncome } from '@/components/screening/use-describe-income';
import { ContactCard } from '@/components/tenants/contact-card';
import { Button } from '@/components/ui/button';
import { Card, TitledCard } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { Figure } from '@/components/ui/figure';
import { NotFound } from '@/components/ui/not-found';
import { ScoreCard } from '@/components/ui/score-card';
import { Screen } from '@/components/ui/screen';
import { TextCard } from '@/components/ui/text-card';
import { useApplicantDetails, useDeleteApplicant } from '@/lib/hooks/use-applicants';
import { useFormats } from '@/lib/hooks/use-formats';
import { CHECKLIST } from '@/lib/validations/applicant';

export default function ApplicantScreen() {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { id } = useLocalSearchParams<{ id: string }>();
  const applicant = useApplicantDetails(id);
  const remove = useDeleteApplicant();
  const describeIncome = useDescribeIncome();
  const convert = useProAction({
    label: t('screening.convert'),
    icon: 'key-outline',
    onPress: () => router.push(`/screening/${id}/convert`),
  });
  if (!applicant) return <NotFound />;
  const { fullName, monthlyIncome, tenantId } = applicant;

  return (
    <Screen
      title={fullName}
      subtitle={applicant.propertyName}
      badge={<DecisionBadge applicant={applicant} />}
      actions={<RecordMenu feature="screening" id={id} title={fullName} remove={remove} />}
    >
      {tenantId ? (
        <Button
          label={t('screening.openTenant')}
          look="outline"
          onPress={() => router.push(`/tenants/${tenantId}`)}
        />
      ) : (
        <Button {...convert} />
      )}
      {monthlyIncome !== null && (
        <Card className="p-4">
          <Figure
            headline
            label={t('screening.monthlyIncome')}
            value={money.format(monthlyIncome)}
            caption={describeIncome(applicant)}
          />
        </Card>
      )}
      <ScoreCard score={applicant.score} />
      <TitledCard title={t('screening.checklist')} icon="checkbox-outline">
        {CHECKLIST.map((check) => (
          <Fact
            key={check}
            label={t(`screening.checks.${check}`)}
            value={t(applicant[check] ? 'screening.checked' : 'screening.unchecked')}
            tone={applicant[check] ? 'success' : 'muted'}
          />
        ))}
      </TitledCard>
      <ContactCard contact={applicant} />
      <TextCard title={t('common.notes')} text={applicant.notes} />
    </Screen>
  );
}
