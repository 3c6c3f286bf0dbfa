import { useTranslation } from 'react-i18next';

import { AttachmentsField } from '@/components/attachments/attachments-field';
import { PropertyAndTenantFields } from '@/components/properties/property-and-tenant-fields';
import { usePropertyChoice } from '@/components/properties/property-choice';
import { TitledCard } from '@/components/ui/card';
import { ChipsField } from '@/components/ui/form/choice-fields';
import { FormScreen } from '@/components/ui/form/form-screen';
import { TextField } from '@/components/ui/form/text-field';
import type { DocumentSummary } from '@/lib/db/documents';
import { useSaveDocument } from '@/lib/hooks/use-documents';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { MAX_NAME_LENGTH } from '@/lib/rules/text';
import type { PickedFile } from '@/lib/services/pickers';
import { DOCUMENT_TYPES, documentSchema } from '@/lib/validations/document';

export function DocumentForm({
  document,
  propertyId,
}: {
  document?: DocumentSummary;
  propertyId?: string;
}) {
  const { t } = useTranslation();
  const saveDocument = useSaveDocument();
  const { initial, optionsOrGeneral } = usePropertyChoice(propertyId);
  const form = useZodForm(documentSchema, {
    files: document ? [document] : [],
    title: document?.title ?? '',
    type: document?.type ?? 'other',
    propertyId: (document ? document.propertyId : initial?.id) ?? '',
    tenantId: document?.tenantId ?? '',
  });

  function suggestTitle({ name }: PickedFile) {
    if (!name || form.getValues('title') !== '') return;
    form.setValue('title', name.replace(/\.\w+$/, '').slice(0, MAX_NAME_LENGTH), {
      shouldValidate: true,
    });
  }

  return (
    <FormScreen
      title={t(document ? 'documents.edit' : 'documents.add')}
      form={form}
      save={(values) => saveDocument.runAsync({ ...values, id: document?.id })}
    >
      <TitledCard title={t('documents.details')} icon="folder-outline">
        <AttachmentsField
          name="files"
          label={t('documents.file')}
          addLabel={t('documents.addFile')}
          max={1}
          onAdded={suggestTitle}
          required
        />
        <TextField name="title" label={t('documents.name')} required />
        <ChipsField
          name="type"
          label={t('documents.type')}
          options={DOCUMENT_TYPES.map((value) => ({ value, label: t(`documents.types.${value}`) }))}
        />
        <PropertyAndTenantFields options={optionsOrGeneral} />
      </TitledCard>
    </FormScreen>
  );
}
