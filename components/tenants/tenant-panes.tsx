import { SplitView } from '@/components/ui/split-view';
import { useFirstTenantId } from '@/lib/hooks/use-tenants';

import { TenantDetail } from './tenant-detail';
import { TenantList } from './tenant-list';

const detailHref = (id: string) => `/tenants/${id}` as const;

export function TenantPanes({ route }: { route: 'list' | 'detail' }) {
  return (
    <SplitView
      route={route}
      detailHref={detailHref}
      firstId={useFirstTenantId()}
      List={TenantList}
      Detail={TenantDetail}
    />
  );
}
