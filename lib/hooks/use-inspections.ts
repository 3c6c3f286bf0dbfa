import type { PageFilter } from '@/lib/db/database';
import {
  deleteInspection,
  getInspection,
  listInspections,
  saveInspection,
} from '@/lib/db/inspections';

import { useRead } from './use-read';
import { useWriteWithFiles } from './use-write-with-files';

export const useInspectionList = (filter: PageFilter) =>
  useRead(['inspections', filter], (db) => listInspections(db, filter));

export const useInspectionDetails = (id: string) =>
  useRead(['inspection', id], (db) => getInspection(db, id));

export const useSaveInspection = () => useWriteWithFiles(saveInspection, ({ photos }) => photos);

export const useDeleteInspection = () => useWriteWithFiles(deleteInspection);
