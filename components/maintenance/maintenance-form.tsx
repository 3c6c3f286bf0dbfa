import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PropertyAndTenantFields } from '@/components/properties/property-and-tenant-fields';
import { usePropertyChoice } from '@/components/properties/property-choice';
import { TitledCard } from '@/components/ui/card';
import { ChipsField } from '@/components/ui/form/choice-fields';
import { DateField } from '@/components/ui/form/date-field';
import { FormScreen } from '@/components/ui/form/form-screen';
import { TextField } from '@/components/ui/form/text-field';
import { goBack } from '@/components/ui/navigation';
import type { MaintenanceRequest } from '@/lib/db/schema';
import { useFormats } from '@/lib/hooks/use-formats';
import { useSaveMaintenance } from '@/lib/hooks/use-maintenance';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { useToday } from '@/lib/stores/today';
import {
  MAINTENANCE_PRIORITIES,
  MAINTENANCE_STATUSES,
  maintenanceSchema,
} from '@/lib/validations/maintenance';

import { useCostOffer } from './use-cost-offer';

export function MaintenanceForm({
  request,
  propertyId,
}: {
  request?: MaintenanceRequest;
  propertyId?: string;
}) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const today = useToday();
  const saveRequest = useSaveMaintenance();
  const { askIfUnrecorded } = useCostOffer();
  const { initial, options } = usePropertyChoice(request?.propertyId ?? propertyId);
  const form = useZodForm(maintenanceSchema(money), {
    title: request?.title ?? '',
    propertyId: initial?.id ?? '',
    tenantId: request?.tenantId ?? '',
    priority: request?.priority ?? 'normal',
    description: request?.description ?? '',
    status: request?.status ?? 'open',
    cost: money.toField(request?.cost),
    openedOn: request?.openedOn ?? today,
    closedOn: request?.closedOn ?? '',
  });

  return (
    <FormScreen
      title={t(request ? 'maintenance.edit' : 'maintenance.add')}
      form={form}
      save={(values) => saveRequest.runAsync({ ...values, id: request?.id })}
      onSaved={(saved) => {
        goBack();
        askIfUnrecorded(saved);
      }}
    >
      <TitledCard title={t('maintenance.details')} icon="construct-outline">
        <TextField name="title" label={t('maintenance.name')} required autoFocus={!request} />
        <PropertyAndTenantFields options={options} required />
        <ChipsField
          name="priority"
          label={t('maintenance.priority')}
          options={MAINTENANCE_PRIORITIES.map((value) => ({
            value,
            label: t(`maintenance.priorities.${value}`),
          }))}
        />
        <TextField name="description" label={t('maintenance.description')} kind="paragraph" />
      </TitledCard>
      <TitledCard title={t('maintenance.progress')} icon="flag-outline">
        <ChipsField
          name="status"
          label={t('maintenance.status')}
          options={MAINTENANCE_STATUSES.map((value) => ({
            value,
            label: t(`maintenance.statuses.${value}`),
          }))}
        />
        <TextField
          name="cost"
          label={t('maintenance.cost')}
          hint={request?.expenseId ? t('maintenance.linkedCostHint') : undefined}
          kind="amount"
        />
        <DateField
          name="openedOn"
          label={t('maintenance.openedOn')}
          revalidates="closedOn"
          required
        />
        <ClosedOnField />
      </TitledCard>
    </FormScreen>
  );
}

function ClosedOnField() {
  const { t } = useTranslation();
  if (useWatch({ name: 'status' }) !== 'done') return null;
  return (
    <DateField
      name="closedOn"
      label={t('maintenance.closedOn')}
      hint={t('maintenance.closedOnHint')}
    />
  );
}
