import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui/form/choice-fields';
import type { PickerOption } from '@/components/ui/picker-sheet';
import { useTenantList } from '@/lib/hooks/use-tenants';

type Fields = { propertyId: string; tenantId: string };

/** Links a record to a property and, if it has any, to one of that property's tenants. */
export function PropertyAndTenantFields({
  options,
  required,
}: {
  options: PickerOption[];
  required?: boolean;
}) {
  const { t } = useTranslation();
  const { setValue } = useFormContext<Fields>();
  const tenants = useTenantList({ propertyId: useWatch<Fields>({ name: 'propertyId' }) });
  return (
    <>
      <SelectField
        name="propertyId"
        label={t('properties.property')}
        options={options}
        onChosen={() => setValue('tenantId', '')}
        required={required}
      />
      {tenants.length > 0 && (
        <SelectField
          name="tenantId"
          label={t('tenants.tenant')}
          options={[
            { value: '', label: t('common.none') },
            ...tenants.map(({ id, fullName }) => ({ value: id, label: fullName })),
          ]}
        />
      )}
    </>
  );
}
