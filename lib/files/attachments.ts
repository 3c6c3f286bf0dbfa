import { strFromU8 } from 'fflate';

import { Refusal } from '@/lib/rules/refusal';
import type { Files } from '@/lib/services/files';
import type { PickedFile } from '@/lib/services/pickers';
import type { Services } from '@/lib/services/services';
import type { Attachment } from '@/lib/validations/attachment';

import { exportUri } from './export-uri';
import { ATTACHMENTS_FOLDER } from './folders';

export const PDF = 'application/pdf';
export const JPEG = 'image/jpeg';
const PNG = 'image/png';

const MAX_MEGABYTES = 20;
export const MAX_ATTACHMENT_BYTES = MAX_MEGABYTES * 1024 * 1024;

/** Enough to read a photographed page of small print. */
const PHOTO_LONGEST_SIDE = 2400;

/** Checks what the landlord picked. A photo is re-encoded, which shrinks it and drops its location. */
export async function prepareAttachment(
  picked: PickedFile,
  { files, pickers }: Pick<Services, 'files' | 'pickers'>,
): Promise<Attachment> {
  // A PDF is known by its contents, since a download often has no type.
  const isPdf = !picked.mimeType?.startsWith('image/');
  if (isPdf && !startsLikePdf(files, picked.uri)) throw new Refusal('attachments.wrongType');

  // A PNG stays one, since as a JPEG its transparent parts would turn black on Android.
  const imageType = picked.mimeType === PNG ? PNG : JPEG;
  const mimeType = isPdf ? PDF : imageType;
  const uri = isPdf
    ? picked.uri
    : await pickers.reencodePhoto(picked.uri, PHOTO_LONGEST_SIDE, imageType).catch(refuseImage);
  const sizeBytes = files.sizeOf(uri) ?? 0;
  if (sizeBytes > MAX_ATTACHMENT_BYTES)
    throw new Refusal('attachments.tooLarge', { max: MAX_MEGABYTES });

  return {
    fileUri: `${ATTACHMENTS_FOLDER}/${files.uniqueName()}.${extensionOf(mimeType)}`,
    mimeType,
    sizeBytes,
    pickedUri: uri,
  };
}

export const storedPhoto = (fileUri: string, files: Files): Attachment => ({
  fileUri,
  mimeType: JPEG,
  sizeBytes: files.sizeOf(files.documentUri(fileUri)) ?? 0,
});

/** A copy named after the document, since the stored file's own name means nothing to anyone. */
export async function exportDocument(
  { title, fileUri, mimeType }: Attachment & { title: string },
  files: Files,
) {
  const uri = exportUri(files, [title], extensionOf(mimeType));
  await files.copy(files.documentUri(fileUri), uri);
  return { uri, mimeType };
}

const extensionOf = (mimeType: string) => ({ [PDF]: 'pdf', [PNG]: 'png' })[mimeType] ?? 'jpg';

function refuseImage(): never {
  throw new Refusal('attachments.unreadableImage');
}

function startsLikePdf(files: Files, uri: string) {
  const reader = files.openReader(uri);
  try {
    return strFromU8(reader.read(0, 1024), true).includes('%PDF-');
  } finally {
    reader.close();
  }
}
