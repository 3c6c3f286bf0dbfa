import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import { NotFound } from '@/components/ui/not-found';
import type { TenantDetails } from '@/lib/db/tenants';
import { useTenantDetails } from '@/lib/hooks/use-tenants';

export type TenantProps = { tenant: TenantDetails };

/** Gives a form the tenant that its route names. Money can still be settled with a deleted one. */
export function TenantRoute({
  Form,
  evenIfDeleted,
}: {
  Form: ComponentType<TenantProps>;
  evenIfDeleted?: boolean;
}) {
  const tenant = useTenantDetails(useLocalSearchParams<{ id: string }>().id);
  return tenant && (!tenant.deletedOn || evenIfDeleted) ? <Form tenant={tenant} /> : <NotFound />;
}
