import { z } from 'zod';

import { documents } from '@/lib/db/schema';
import { t } from '@/lib/i18n';

import { attachment } from './attachment';
import { name, optional, reference } from './fields';

export const DOCUMENT_TYPES = documents.type.enumValues;

export const documentSchema = z
  .object({
    files: attachment.array().pipe(attachment.array().nonempty(t('documents.fileRequired'))),
    title: name,
    type: z.enum(DOCUMENT_TYPES),
    propertyId: optional(reference),
    tenantId: optional(reference),
  })
  .transform(({ files: [file], ...document }) => ({ ...document, ...file }));
