import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TitledCard } from '@/components/ui/card';
import { MonthField, SelectField } from '@/components/ui/form/choice-fields';
import { FormScreen } from '@/components/ui/form/form-screen';
import { TextField } from '@/components/ui/form/text-field';
import type { Payer } from '@/lib/db/tenants';
import { useFormats } from '@/lib/hooks/use-formats';
import { useRecordPayment, useSuggestPayment } from '@/lib/hooks/use-payments';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { type Month, monthOf } from '@/lib/rules/calendar';
import { joinFacts } from '@/lib/rules/text';
import { useToday } from '@/lib/stores/today';
import { newPaymentSchema } from '@/lib/validations/payment';

import { InstalmentFields } from './instalment-fields';

export function NewPaymentForm({
  payers,
  initialMonth,
}: {
  payers: Payer[];
  initialMonth?: Month;
}) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const today = useToday();
  const suggestPayment = useSuggestPayment();
  const recordPayment = useRecordPayment();

  const [first] = useState(() => {
    const payer = obviousPayer(payers);
    return payer && suggestPayment({ tenantId: payer.id, month: initialMonth });
  });
  const form = useZodForm(newPaymentSchema(money, today), {
    tenantId: first?.tenantId ?? '',
    periodMonth: first?.periodMonth ?? monthOf(today),
    amountDue: money.toField(first?.amountDue),
    amount: money.toField(first?.amount),
    method: first?.method ?? 'transfer',
    direction: 'received',
    paidOn: today,
    note: '',
  });

  function suggestFor(tenantId: string, month?: Month) {
    const suggestion = suggestPayment({ tenantId, month });
    if (!suggestion) return;
    form.resetField('amountDue', { defaultValue: money.toField(suggestion.amountDue) });
    if (!month) form.setValue('periodMonth', suggestion.periodMonth);
    // What the landlord has said of the money itself stands.
    if (!form.getFieldState('amount').isDirty) {
      form.resetField('amount', { defaultValue: money.toField(suggestion.amount) });
    }
    if (!form.getFieldState('method').isDirty) {
      form.resetField('method', { defaultValue: suggestion.method });
    }
  }

  return (
    <FormScreen title={t('rent.record')} form={form} save={recordPayment.runAsync}>
      <TitledCard title={t('rent.due')} icon="person-outline">
        <SelectField
          name="tenantId"
          label={t('tenants.tenant')}
          options={payers.map(({ id, fullName, propertyName, status }) => ({
            value: id,
            label: fullName,
            caption: joinFacts(propertyName, status === 'former' && t('tenants.statuses.former')),
          }))}
          onChosen={(tenantId) => suggestFor(tenantId)}
          required
        />
        <MonthField
          name="periodMonth"
          label={t('rent.month')}
          onChosen={(month) => suggestFor(form.getValues('tenantId'), month)}
          required
        />
        <TextField name="amountDue" label={t('rent.amountDue')} kind="amount" required />
      </TitledCard>
      <TitledCard title={t('rent.details')} icon="cash-outline">
        <InstalmentFields />
      </TitledCard>
    </FormScreen>
  );
}

function obviousPayer(payers: Payer[]) {
  const likely = payers.length === 1 ? payers : payers.filter(({ status }) => status !== 'former');
  return likely.length === 1 ? likely[0] : undefined;
}
