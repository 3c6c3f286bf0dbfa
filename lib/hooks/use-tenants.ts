import { addTenant, deleteTenant, updateTenant } from '@/lib/db/tenant-writes';
import {
  getFirstTenantId,
  getTenant,
  listPayers,
  listTenants,
  type PayerFilter,
  type TenantFilter,
} from '@/lib/db/tenants';

import { useRead } from './use-read';
import { useWrite } from './use-write';

export const useTenantList = (filter: TenantFilter) =>
  useRead(['tenants', filter], (db, today) => listTenants(db, filter, today));

export const usePayers = (filter: PayerFilter) =>
  useRead(['payers', filter], (db) => listPayers(db, filter));

export const useFirstTenantId = () => useRead(['firstTenant'], getFirstTenantId);

export const useTenantDetails = (id: string) =>
  useRead(['tenant', id], (db, today) => getTenant(db, id, today));

export const useAddTenant = () => useWrite(addTenant);

export const useUpdateTenant = () => useWrite(updateTenant);

export const useDeleteTenant = () => useWrite(deleteTenant);
