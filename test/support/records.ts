import { saveApplicant } from '@/lib/db/applicants';
import { saveDocument } from '@/lib/db/documents';
import { saveInspection } from '@/lib/db/inspections';
import { saveMaintenance } from '@/lib/db/maintenance';

import { TODAY } from './books';

export function givenStoredFile(files, name, text = `contents of ${name}`) {
  const fileUri = `attachments/${name}`;
  files.write(files.documentUri(fileUri), Buffer.from(text));
  return {
    fileUri,
    mimeType: name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg',
    sizeBytes: text.length,
  };
}

export const givenDocument = (db, files, document = {}) =>
  saveDocument(db, {
    title: 'Signed lease',
    type: 'lease',
    ...givenStoredFile(files, document.name ?? 'lease.pdf'),
    ...document,
  });

export const givenInspection = (db, inspection) =>
  saveInspection(db, {
    date: TODAY,
    type: 'moveIn',
    status: 'completed',
    photos: [],
    ...inspection,
  });

export const givenRequest = (db, request) =>
  saveMaintenance(
    db,
    {
      title: 'Leaking tap',
      priority: 'normal',
      status: 'open',
      openedOn: '2027-03-01',
      ...request,
    },
    TODAY,
  ).id;

export const givenApplicant = (db, applicant) =>
  saveApplicant(db, { fullName: 'Gus Sample', decision: 'pending', ...applicant });

/** A file as a picker hands it over: a copy in the cache. */
export function pickedFile(files, name, mimeType, contents) {
  const uri = files.cacheUri(`DocumentPicker/${name}`);
  files.write(uri, Buffer.from(contents));
  return { uri, name, mimeType };
}

/** The text of each file in the document folder. */
export const storedTexts = (files) =>
  [...files.contents]
    .filter(([uri]) => uri.includes('/documents/'))
    .map(([, bytes]) => Buffer.from(bytes).toString());
