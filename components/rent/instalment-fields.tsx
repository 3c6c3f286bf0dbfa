import { useTranslation } from 'react-i18next';

import { ChipsField } from '@/components/ui/form/choice-fields';
import { DateField } from '@/components/ui/form/date-field';
import { TextField } from '@/components/ui/form/text-field';
import { INSTALMENT_METHODS } from '@/lib/db/schema';
import { DIRECTIONS } from '@/lib/validations/payment';

/** `prefix` places the fields inside a list of instalments. */
export function InstalmentFields({ prefix = '' }: { prefix?: string }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField name={`${prefix}amount`} label={t('rent.amountPaid')} kind="amount" required />
      <DateField name={`${prefix}paidOn`} label={t('rent.datePaid')} required />
      <MethodField name={`${prefix}method`} />
      <ChipsField
        name={`${prefix}direction`}
        label={t('rent.direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`rent.directions.${value}`) }))}
      />
      <TextField name={`${prefix}note`} label={t('common.note')} />
    </>
  );
}

export function MethodField({ name }: { name: string }) {
  const { t } = useTranslation();
  return (
    <ChipsField
      name={name}
      label={t('rent.method')}
      options={INSTALMENT_METHODS.map((value) => ({ value, label: t(`rent.methods.${value}`) }))}
    />
  );
}
