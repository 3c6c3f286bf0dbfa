import {
  convertApplicant,
  deleteApplicant,
  getApplicant,
  listApplicants,
  saveApplicant,
} from '@/lib/db/applicants';
import type { PageFilter } from '@/lib/db/database';

import { useRead } from './use-read';
import { useWrite } from './use-write';

export const useApplicantList = (filter: PageFilter) =>
  useRead(['applicants', filter], (db) => listApplicants(db, filter));

export const useApplicantDetails = (id: string) =>
  useRead(['applicant', id], (db) => getApplicant(db, id));

export const useSaveApplicant = () => useWrite(saveApplicant);

export const useConvertApplicant = () => useWrite(convertApplicant);

export const useDeleteApplicant = () => useWrite(deleteApplicant);
