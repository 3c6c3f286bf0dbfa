import type { PageFilter } from '@/lib/db/database';
import {
  deleteMaintenance,
  getMaintenance,
  listMaintenance,
  recordMaintenanceCost,
  saveMaintenance,
  setMaintenanceStatus,
} from '@/lib/db/maintenance';

import { useRead } from './use-read';
import { useWrite } from './use-write';

export const useMaintenanceList = (filter: PageFilter) =>
  useRead(['maintenance', filter], (db) => listMaintenance(db, filter));

export const useMaintenanceDetails = (id: string) =>
  useRead(['maintenanceRequest', id], (db) => getMaintenance(db, id));

export const useSaveMaintenance = () => useWrite(saveMaintenance);

export const useSetMaintenanceStatus = () => useWrite(setMaintenanceStatus);

export const useRecordMaintenanceCost = () => useWrite(recordMaintenanceCost);

export const useDeleteMaintenance = () => useWrite(deleteMaintenance);
