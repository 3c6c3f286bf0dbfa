import { useTranslation } from 'react-i18next';

import { usePropertyChoice } from '@/components/properties/property-choice';
import { ContactFields } from '@/components/tenants/contact-fields';
import { TitledCard } from '@/components/ui/card';
import { ChipsField, SelectField, SwitchField } from '@/components/ui/form/choice-fields';
import { FormScreen } from '@/components/ui/form/form-screen';
import { TextField } from '@/components/ui/form/text-field';
import type { ApplicantSummary } from '@/lib/db/applicants';
import { useSaveApplicant } from '@/lib/hooks/use-applicants';
import { useFormats } from '@/lib/hooks/use-formats';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { applicantSchema, CHECKLIST, DECISIONS } from '@/lib/validations/applicant';

export function ApplicantForm({
  applicant,
  propertyId,
}: {
  applicant?: ApplicantSummary;
  propertyId?: string;
}) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const saveApplicant = useSaveApplicant();
  const { initial, options } = usePropertyChoice(applicant?.propertyId ?? propertyId);
  const form = useZodForm(applicantSchema(money), {
    propertyId: initial?.id ?? '',
    fullName: applicant?.fullName ?? '',
    phone: applicant?.phone ?? '',
    email: applicant?.email ?? '',
    monthlyIncome: money.toField(applicant?.monthlyIncome),
    ...Object.fromEntries(CHECKLIST.map((check) => [check, applicant?.[check] ?? false])),
    score: String(applicant?.score ?? ''),
    decision: applicant?.decision ?? 'pending',
    notes: applicant?.notes ?? '',
  });

  return (
    <FormScreen
      title={t(applicant ? 'screening.edit' : 'screening.add')}
      form={form}
      save={(values) => saveApplicant.runAsync({ ...values, id: applicant?.id })}
    >
      <TitledCard title={t('screening.details')} icon="person-outline">
        <ContactFields />
        <SelectField
          name="propertyId"
          label={t('properties.property')}
          options={options}
          required
        />
        <TextField name="monthlyIncome" label={t('screening.monthlyIncome')} kind="amount" />
      </TitledCard>
      <TitledCard title={t('screening.checklist')} icon="checkbox-outline">
        {CHECKLIST.map((check) => (
          <SwitchField key={check} name={check} label={t(`screening.checks.${check}`)} />
        ))}
      </TitledCard>
      <TitledCard title={t('screening.outcome')} icon="ribbon-outline">
        <TextField
          name="score"
          label={t('common.score')}
          hint={t('common.scoreHint')}
          kind="number"
        />
        <ChipsField
          name="decision"
          label={t('screening.decision')}
          options={DECISIONS.map((value) => ({ value, label: t(`screening.decisions.${value}`) }))}
        />
        <TextField name="notes" label={t('common.notes')} kind="paragraph" />
      </TitledCard>
    </FormScreen>
  );
}
