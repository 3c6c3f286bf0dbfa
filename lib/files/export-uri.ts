import { t } from '@/lib/i18n';
import type { Files } from '@/lib/services/files';

import { EXPORTS_FOLDER } from './folders';

/** At four bytes a character, this keeps a name with its dates within a file system's 255. */
const MAX_PART_LENGTH = 36;

/** A place for an export, named from its parts. Only their letters, digits and hyphens are kept. */
export function exportUri(files: Files, parts: string[], extension: string) {
  const name = parts
    .map((part) => [...part].slice(0, MAX_PART_LENGTH).join(''))
    .flatMap((part) => part.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [])
    .join('-');
  return files.cacheUri(`${EXPORTS_FOLDER}/${name || t('common.appName')}.${extension}`);
}
