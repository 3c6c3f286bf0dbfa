import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ProField } from '@/components/paywall/locks';
import { TitledCard } from '@/components/ui/card';
import { FieldRow } from '@/components/ui/form/field';
import { FormScreen } from '@/components/ui/form/form-screen';
import { TextField } from '@/components/ui/form/text-field';
import { goBack } from '@/components/ui/navigation';
import type { Property } from '@/lib/db/schema';
import { useFormats } from '@/lib/hooks/use-formats';
import { useSaveProperty } from '@/lib/hooks/use-properties';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { propertySchema } from '@/lib/validations/property';

export function PropertyForm({ property }: { property?: Property }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const saveProperty = useSaveProperty();
  const form = useZodForm(propertySchema(money), {
    name: property?.name ?? '',
    address1: property?.address1 ?? '',
    address2: property?.address2 ?? '',
    city: property?.city ?? '',
    postcode: property?.postcode ?? '',
    unitLabel: property?.unitLabel ?? '',
    monthlyRent: money.toField(property?.monthlyRent),
    reminderDay: String(property?.reminderDay ?? ''),
    purchasePrice: money.toField(property?.purchasePrice),
    notes: property?.notes ?? '',
  });

  return (
    <FormScreen
      title={t(property ? 'properties.edit' : 'properties.add')}
      form={form}
      save={(values) => saveProperty.runAsync({ ...values, id: property?.id })}
      onSaved={property ? goBack : (id) => router.replace(`/properties/${id}`)}
    >
      <TitledCard title={t('properties.details')} icon="home-outline">
        <TextField
          name="name"
          label={t('properties.name')}
          kind="name"
          required
          autoFocus={!property}
        />
        <TextField name="address1" label={t('properties.address')} kind="name" required />
        <FieldRow>
          <TextField name="address2" label={t('properties.address2')} kind="name" />
          <TextField name="unitLabel" label={t('properties.unitLabel')} kind="name" />
        </FieldRow>
        <FieldRow>
          <TextField name="city" label={t('properties.city')} kind="name" required />
          <TextField name="postcode" label={t('properties.postcode')} kind="code" />
        </FieldRow>
      </TitledCard>
      <TitledCard title={t('properties.rentSection')} icon="cash-outline">
        <TextField name="monthlyRent" label={t('properties.monthlyRent')} kind="amount" required />
        <ProField label={t('properties.reminderDay')} savedText={property?.reminderDay?.toString()}>
          <TextField
            name="reminderDay"
            label={t('properties.reminderDay')}
            hint={t('properties.reminderDayHint')}
            kind="number"
          />
        </ProField>
        <TextField
          name="purchasePrice"
          label={t('properties.purchasePrice')}
          hint={t('properties.purchasePriceHint')}
          kind="amount"
        />
        <TextField name="notes" label={t('common.notes')} kind="paragraph" />
      </TitledCard>
    </FormScreen>
  );
}
