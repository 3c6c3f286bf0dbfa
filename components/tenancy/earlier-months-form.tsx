import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TenantProps } from '@/components/tenants/tenant-route';
import { Card, RowsCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { SelectField } from '@/components/ui/form/choice-fields';
import { FieldRow } from '@/components/ui/form/field';
import { FormScreen } from '@/components/ui/form/form-screen';
import { TextField } from '@/components/ui/form/text-field';
import { Screen } from '@/components/ui/screen';
import { useFormats } from '@/lib/hooks/use-formats';
import { useTaxYearStartMonth } from '@/lib/hooks/use-settings';
import { useAddEarlierMonths, useMissingMonths } from '@/lib/hooks/use-tenancy';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { type Month, monthOf, monthRange } from '@/lib/rules/calendar';
import { taxYear } from '@/lib/rules/periods';
import { proratedRent } from '@/lib/rules/proration';
import { earlierMonthsSchema } from '@/lib/validations/tenancy';

import { ProrationNotice } from './proration-notice';

export function EarlierMonthsForm({ tenant }: TenantProps) {
  const { t } = useTranslation();
  // As they were on opening, since saving fills them in.
  const [missing] = useState(useMissingMonths(tenant).months);
  const latest = missing.at(-1);
  if (latest) return <MonthsForm tenant={tenant} missing={missing} latest={latest} />;

  return (
    <Screen>
      <EmptyState
        icon="checkmark-done"
        title={t('tenancy.noEarlierMonths')}
        message={t('tenancy.noEarlierMonthsMessage')}
      />
    </Screen>
  );
}

function MonthsForm({
  tenant,
  missing,
  latest,
}: TenantProps & { missing: Month[]; latest: Month }) {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  const addMonths = useAddEarlierMonths();
  const rent = money.toField(tenant.monthlyRent);
  const paidInFullFrom = (from: Month) =>
    missing
      .filter((month) => month >= from)
      .map((periodMonth) => ({ periodMonth, amountDue: rent, amount: rent }));

  const months = paidInFullFrom(
    monthOf(taxYear(monthRange(latest).from, useTaxYearStartMonth()).from),
  );
  const form = useZodForm(earlierMonthsSchema(money), { from: months[0]?.periodMonth, months });
  const rows = useFieldArray({ control: form.control, name: 'months' });

  function startFrom(from: Month) {
    const typed = form.getValues('months');
    rows.replace(
      paidInFullFrom(from).map(
        (row) => typed.find(({ periodMonth }) => periodMonth === row.periodMonth) ?? row,
      ),
    );
  }

  function prorationOffer(periodMonth: Month, index: number) {
    const proration = proratedRent(tenant, periodMonth);
    if (!proration) return null;
    const amount = money.toField(proration.amount);
    const label = t('tenancy.useProrated', { amount: money.format(proration.amount) });
    return (
      <ProrationNotice
        proration={proration}
        month={periodMonth}
        action={{
          label,
          onPress: () => rows.update(index, { periodMonth, amountDue: amount, amount }),
        }}
      />
    );
  }

  return (
    <FormScreen
      title={t('tenancy.addEarlierMonths')}
      subtitle={tenant.fullName}
      form={form}
      save={({ months }) => addMonths.runAsync({ tenantId: tenant.id, months })}
    >
      <Card className="p-4">
        <SelectField
          name="from"
          label={t('tenancy.from')}
          hint={t('tenancy.earlierMonthsHint')}
          options={missing.map((value) => ({ value, label: dates.month(value) }))}
          onChosen={startFrom}
        />
      </Card>
      <RowsCard>
        {rows.fields.map(({ id, periodMonth }, index) => (
          <View key={id} className="gap-3 p-4">
            <FieldRow>
              <TextField
                name={`months.${index}.amountDue`}
                label={t('tenancy.dueFor', { month: dates.shortMonth(periodMonth) })}
                kind="amount"
              />

              <TextField
                name={`months.${index}.amount`}
                label={t('tenancy.paidFor', { month: dates.shortMonth(periodMonth) })}
                kind="amount"
              />
            </FieldRow>
            {prorationOffer(periodMonth, index)}
          </View>
        ))}
      </RowsCard>
    </FormScreen>
  );
}
