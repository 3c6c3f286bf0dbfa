import { router } from 'expo-router';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { openReport } from '@/components/reports/open-report';
import { MoreButton } from '@/components/ui/action-sheet';
import { Button, IconButton } from '@/components/ui/button';
import { TitledCard } from '@/components/ui/card';
import { FormScreen } from '@/components/ui/form/form-screen';
import { TextField } from '@/components/ui/form/text-field';
import { useFormats } from '@/lib/hooks/use-formats';
import { useDeletePayment, useUpdatePayment } from '@/lib/hooks/use-payments';
import { useTenantDetails } from '@/lib/hooks/use-tenants';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { isOwedAfresh } from '@/lib/rules/tenancy';
import { joinFacts } from '@/lib/rules/text';
import { useToday } from '@/lib/stores/today';
import { editedPaymentSchema, toInstalmentFields } from '@/lib/validations/payment';

import { InstalmentFields } from './instalment-fields';
import type { PaymentProps } from './payment-route';
import { SettlementNotice } from './settlement-notice';

export function EditPaymentForm({ payment }: PaymentProps) {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  const updatePayment = useUpdatePayment();
  const deletePayment = useDeletePayment();
  const today = useToday();
  const form = useZodForm(editedPaymentSchema(money, today), {
    amountDue: money.toField(payment.amountDue),
    note: payment.note ?? '',
    instalments: payment.instalments.map((instalment) => toInstalmentFields(instalment, money)),
  });
  const instalments = useFieldArray({ control: form.control, name: 'instalments', keyName: 'key' });
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const month = dates.month(payment.periodMonth);
  const tenant = useTenantDetails(payment.tenantId);
  const isBilledAgain = tenant && isOwedAfresh(tenant, payment.periodMonth, today);

  return (
    <FormScreen
      title={month}
      subtitle={joinFacts(payment.tenantName, payment.propertyName)}
      form={form}
      save={(changes) => updatePayment.runAsync({ ...changes, id: payment.id, removedIds })}
      actions={
        <MoreButton
          title={month}
          actions={[
            {
              label: t('rent.addLateFee'),
              icon: 'add-circle-outline',
              onPress: () => router.replace(`/payments/${payment.id}/late-fee`),
            },
            payment.amountDue > 0 && {
              label: t('rent.waive'),
              icon: 'remove-circle-outline',
              onPress: () => router.replace(`/payments/${payment.id}/waive`),
            },
          ]}
        />
      }
      deletion={{
        label: t('rent.delete'),
        title: t('rent.deleteTitle', { month }),
        message: t(isBilledAgain ? 'rent.deleteThisMonthMessage' : 'rent.deleteMessage'),
        run: () => deletePayment.runAsync(payment.id),
      }}
    >
      <SettlementNotice payment={payment} />
      <TitledCard title={t('rent.due')} icon="calendar-outline">
        <TextField
          name="amountDue"
          label={t('rent.amountDue')}
          hint={t('rent.amountDueHint')}
          kind="amount"
          required
        />
        <TextField name="note" label={t('rent.monthNote')} />
      </TitledCard>
      {instalments.fields.map(({ key, id }, index) => (
        <TitledCard
          key={key}
          title={t('rent.instalment', { number: index + 1 })}
          icon="cash-outline"
          trailing={
            <IconButton
              label={t('rent.removeInstalment', { number: index + 1 })}
              icon="trash-outline"
              look="quiet"
              onPress={() => {
                setRemovedIds([...removedIds, id]);
                instalments.remove(index);
              }}
            />
          }
        >
          <InstalmentFields prefix={`instalments.${index}.`} />
          <Button
            label={t('reports.receipt')}
            icon="document-text-outline"
            look="outline"
            small
            onPress={() => openReport({ type: 'receipt', instalmentId: id })}
          />
        </TitledCard>
      ))}
    </FormScreen>
  );
}
