import { useTranslation } from 'react-i18next';

import { AttachmentsField } from '@/components/attachments/attachments-field';
import { usePropertyChoice } from '@/components/properties/property-choice';
import { TitledCard } from '@/components/ui/card';
import { ChipsField, SelectField } from '@/components/ui/form/choice-fields';
import { DateField } from '@/components/ui/form/date-field';
import { FormScreen } from '@/components/ui/form/form-screen';
import { TextField } from '@/components/ui/form/text-field';
import type { InspectionSummary } from '@/lib/db/inspections';
import { storedPhoto } from '@/lib/files/attachments';
import { useSaveInspection } from '@/lib/hooks/use-inspections';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { useServices } from '@/lib/services/services';
import { useToday } from '@/lib/stores/today';
import {
  INSPECTION_STATUSES,
  INSPECTION_TYPES,
  inspectionSchema,
  MAX_INSPECTION_PHOTOS,
} from '@/lib/validations/inspection';

export function InspectionForm({
  inspection,
  propertyId,
}: {
  inspection?: InspectionSummary;
  propertyId?: string;
}) {
  const { t } = useTranslation();
  const { files } = useServices();
  const today = useToday();
  const saveInspection = useSaveInspection();
  const { initial, options } = usePropertyChoice(inspection?.propertyId ?? propertyId);
  const form = useZodForm(inspectionSchema, {
    propertyId: initial?.id ?? '',
    date: inspection?.date ?? today,
    type: inspection?.type ?? 'routine',
    status: inspection?.status ?? 'scheduled',
    score: String(inspection?.score ?? ''),
    notes: inspection?.notes ?? '',
    photos: inspection?.photoUris.map((path) => storedPhoto(path, files)) ?? [],
  });

  return (
    <FormScreen
      title={t(inspection ? 'inspections.edit' : 'inspections.add')}
      form={form}
      save={(values) => saveInspection.runAsync({ ...values, id: inspection?.id })}
    >
      <TitledCard title={t('inspections.details')} icon="clipboard-outline">
        <SelectField
          name="propertyId"
          label={t('properties.property')}
          options={options}
          required
        />
        <DateField name="date" label={t('inspections.date')} required />
        <ChipsField
          name="type"
          label={t('inspections.type')}
          options={INSPECTION_TYPES.map((value) => ({
            value,
            label: t(`inspections.types.${value}`),
          }))}
        />
        <ChipsField
          name="status"
          label={t('inspections.status')}
          options={INSPECTION_STATUSES.map((value) => ({
            value,
            label: t(`inspections.statuses.${value}`),
          }))}
        />
      </TitledCard>
      <TitledCard title={t('inspections.findings')} icon="eye-outline">
        <TextField
          name="score"
          label={t('common.score')}
          hint={t('common.scoreHint')}
          kind="number"
        />
        <TextField name="notes" label={t('common.notes')} kind="paragraph" />
        <AttachmentsField
          name="photos"
          label={t('inspections.photos')}
          hint={t('inspections.photosHint', { max: MAX_INSPECTION_PHOTOS })}
          addLabel={t('inspections.addPhotos')}
          max={MAX_INSPECTION_PHOTOS}
          photosOnly
        />
      </TitledCard>
    </FormScreen>
  );
}
