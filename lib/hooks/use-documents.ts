import {
  countDocumentsByType,
  deleteDocument,
  type DocumentFilter,
  getDocument,
  listDocuments,
  saveDocument,
} from '@/lib/db/documents';

import { useRead } from './use-read';
import { useWriteWithFiles } from './use-write-with-files';

export const useDocumentList = (filter: DocumentFilter) =>
  useRead(['documents', filter], (db) => listDocuments(db, filter));

export const useDocumentCounts = (propertyId?: string) =>
  useRead(['documentCounts', propertyId], (db) => countDocumentsByType(db, propertyId));

export const useDocumentDetails = (id: string) =>
  useRead(['document', id], (db) => getDocument(db, id));

export const useSaveDocument = () => useWriteWithFiles(saveDocument, (document) => [document]);

export const useDeleteDocument = () => useWriteWithFiles(deleteDocument);
