import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MethodField } from '@/components/rent/instalment-fields';
import type { TenantProps } from '@/components/tenants/tenant-route';
import { Card, TitledCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Fact } from '@/components/ui/fact';
import { Figure } from '@/components/ui/figure';
import { DateField } from '@/components/ui/form/date-field';
import { FormScreen } from '@/components/ui/form/form-screen';
import { TextField } from '@/components/ui/form/text-field';
import { Screen } from '@/components/ui/screen';
import { useFormats } from '@/lib/hooks/use-formats';
import { useSettleUp } from '@/lib/hooks/use-tenancy';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { type AmountsToSettle, amountsToSettle } from '@/lib/rules/settling-up';
import { useToday } from '@/lib/stores/today';
import { settlingSchema } from '@/lib/validations/tenancy';

export function SettleUpForm({ tenant }: TenantProps) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const settleUp = useSettleUp();
  // As they were on opening, since saving clears them.
  const [amounts] = useState(amountsToSettle(tenant));
  const { credit, arrears, depositHeld } = amounts;
  const form = useZodForm(settlingSchema(money, amounts, useToday()), {
    creditRefund: money.toField(credit),
    keptForArrears: money.toField(Math.min(arrears, depositHeld)),
    keptForDamage: '',
    paidOn: useToday(),
    method: 'transfer',
  });

  if (!amounts.isOpen) {
    return (
      <Screen>
        <EmptyState
          icon="checkmark-done"
          title={t('tenancy.nothingToSettle')}
          message={t('tenancy.nothingToSettleMessage')}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t('tenancy.settleUp')}
      subtitle={tenant.fullName}
      form={form}
      save={(values) => settleUp.runAsync({ ...values, id: tenant.id })}
    >
      {credit > 0 && (
        <TitledCard title={t('tenancy.credit')} icon="cash-outline">
          <TextField
            name="creditRefund"
            label={t('tenancy.creditRefund')}
            hint={t('tenancy.creditRefundHint', { amount: money.format(credit) })}
            kind="amount"
          />
          <MethodField name="method" />
        </TitledCard>
      )}
      {depositHeld > 0 && (
        <TitledCard title={t('tenants.deposit')} icon="wallet-outline">
          <Fact label={t('tenancy.depositHeld')} value={money.format(depositHeld)} />
          {arrears > 0 && (
            <TextField
              name="keptForArrears"
              label={t('tenancy.keptForArrears')}
              revalidates="keptForDamage"
              kind="amount"
            />
          )}
          <TextField
            name="keptForDamage"
            label={t('tenancy.keptForDamage')}
            hint={t('tenancy.keptHint')}
            kind="amount"
          />
          <DepositRefund amounts={amounts} />
        </TitledCard>
      )}
      <Card className="p-4">
        <DateField name="paidOn" label={t('tenancy.settledOn')} required />
      </Card>
    </FormScreen>
  );
}

function DepositRefund({ amounts }: { amounts: AmountsToSettle }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const kept = settlingSchema(money, amounts, useToday()).safeParse(useWatch()).data;
  if (!kept) return null;
  return (
    <Figure
      label={t('tenancy.depositRefunded')}
      value={money.format(amounts.depositHeld - kept.keptForArrears - kept.keptForDamage)}
    />
  );
}
