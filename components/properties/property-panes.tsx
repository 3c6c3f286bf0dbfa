import { SplitView } from '@/components/ui/split-view';
import { useFirstPropertyId } from '@/lib/hooks/use-properties';

import { PropertyDetail } from './property-detail';
import { PropertyList } from './property-list';

const detailHref = (id: string) => `/properties/${id}` as const;

export function PropertyPanes({ route }: { route: 'list' | 'detail' }) {
  return (
    <SplitView
      route={route}
      detailHref={detailHref}
      firstId={useFirstPropertyId()}
      List={PropertyList}
      Detail={PropertyDetail}
    />
  );
}
