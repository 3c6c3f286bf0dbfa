import { useEffect } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Field, type FieldProps } from '@/components/ui/form/field';
import { PDF } from '@/lib/files/attachments';
import { clearPickedFiles } from '@/lib/files/folders';
import type { PickedFile } from '@/lib/services/pickers';
import { useServices } from '@/lib/services/services';
import type { Attachment } from '@/lib/validations/attachment';

import { Thumbnail } from './thumbnail';
import { usePickAttachments } from './use-pick-attachments';

type Props = FieldProps & {
  addLabel: string;
  max: number;
  photosOnly?: boolean;
  onAdded?: (source: PickedFile) => void;
};

type Fields = Record<string, Attachment[]>;

/** Picked files wait in the cache. Nothing is stored or removed until the form is saved. */
export function AttachmentsField({ name, addLabel, max, photosOnly, onAdded, ...labels }: Props) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { getValues } = useFormContext<Fields>();
  const {
    field: { value: attachments, onChange },
    fieldState,
  } = useController<Fields>({ name });
  const pick = usePickAttachments({
    title: addLabel,
    limit: max - attachments.length,
    photosOnly,
    onPicked(attachment, source) {
      onChange([...getValues(name), attachment]);
      onAdded?.(source);
    },
  });

  useEffect(() => () => clearPickedFiles(files), [files]);

  return (
    <Field {...labels} error={fieldState.error?.message}>
      <View className="flex-row flex-wrap gap-2">
        {attachments.map(({ fileUri, pickedUri, mimeType }, index) => {
          const isPdf = mimeType === PDF;
          const label = isPdf
            ? t('attachments.pdf')
            : t('attachments.photo', { number: index + 1 });
          return (
            <View key={fileUri} className="flex-row items-start">
              <Thumbnail
                uri={pickedUri ?? files.documentUri(fileUri)}
                label={label}
                isPdf={isPdf}
              />
              <IconButton
                label={t('attachments.remove', { name: label })}
                icon="close-circle"
                look="quiet"
                onPress={() => onChange(attachments.filter((other) => other.fileUri !== fileUri))}
              />
            </View>
          );
        })}
      </View>
      {attachments.length < max && (
        <Button label={addLabel} icon="attach" look="outline" onPress={pick} />
      )}
    </Field>
  );
}
