import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyNotice } from '@/components/paywall/locks';
import { Paywall } from '@/components/paywall/paywall';
import { PropertyFilter } from '@/components/properties/property-choice';
import { openReport } from '@/components/reports/open-report';
import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListScreen } from '@/components/ui/list-screen';
import { usePropertyFilter } from '@/lib/hooks/use-properties';
import { useRowLimit } from '@/lib/hooks/use-row-limit';
import { canOpenProList } from '@/lib/rules/limits';
import { useEntitlement } from '@/lib/stores/entitlement';

import { type Feature, FEATURE_ICONS, useAddRecordAction } from './features';

/** What a portfolio-wide list is narrowed to, and how far it has been scrolled. */
export function useListState() {
  const [propertyId, setPropertyId] = usePropertyFilter();
  const { limit, showMore } = useRowLimit(50);
  return { filter: { propertyId, limit }, setPropertyId, showMore };
}

type Props<Item> = PropsWithChildren<{
  feature: Feature;
  state: ReturnType<typeof useListState>;
  page: { count: number; rows: Item[] };
  /** How many records there are with no filter. */
  total: number;
  renderItem: (item: Item) => ReactElement;
  groupOf?: (item: Item) => string;
}>;

/** A Pro feature's list: whole on Pro, read-only after a lapse, and locked while it has nothing. */
export function RecordList<Item extends { id: string }>({
  feature,
  state,
  page,
  total,
  children,
  ...list
}: Props<Item>) {
  const { t } = useTranslation();
  const { propertyId } = state.filter;
  const add = useAddRecordAction(feature, propertyId);
  if (!canOpenProList(useEntitlement(), total)) return <Paywall />;

  return (
    <ListScreen
      {...list}
      title={t(`${feature}.title`)}
      subtitle={t(`${feature}.count`, { count: page.count })}
      actions={
        page.count > 0 && (
          <>
            {feature !== 'documents' && (
              <IconButton
                label={t('reports.export')}
                icon="share-outline"
                onPress={() => openReport({ type: feature, propertyId })}
              />
            )}
            <IconButton {...add} look="primary" />
          </>
        )
      }
      items={page.rows}
      onEndReached={page.rows.length < page.count ? state.showMore : undefined}
      empty={
        <EmptyState
          icon={`${FEATURE_ICONS[feature]}-outline`}
          title={t(`${feature}.emptyTitle`)}
          message={t(`${feature}.emptyMessage`)}
          action={add}
        />
      }
    >
      <ReadOnlyNotice />
      {total > 0 && <PropertyFilter value={propertyId} onChange={state.setPropertyId} />}
      {total > 0 && children}
    </ListScreen>
  );
}
