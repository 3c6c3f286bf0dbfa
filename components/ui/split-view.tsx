import { type Href, router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ComponentType, useEffect } from 'react';
import { View } from 'react-native';

import { useIsTablet } from '@/lib/hooks/use-is-tablet';

import { goBack } from './navigation';
import { Page, PaneContext } from './page';

export type ListPaneProps = { selectedId?: string; onSelect: (id: string) => void };
export type DetailPaneProps = { id: string; onDeleted: () => void };

type Props = {
  /** The half that this route shows on a phone. */
  route: 'list' | 'detail';
  detailHref: (id: string) => Href;
  /** Shown on a tablet until another is chosen. */
  firstId: string | null;
  List: ComponentType<ListPaneProps>;
  Detail: ComponentType<DetailPaneProps>;
};

/** A list beside its detail on a tablet. The route's `id` holds the selection through a resize. */
export function SplitView({ route, detailHref, firstId, List, Detail }: Props) {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const isTablet = useIsTablet();
  const isFocused = useIsFocused();

  useEffect(() => {
    const hasLostItsDetailPane = route === 'list' && id && !isTablet;
    if (hasLostItsDetailPane && isFocused) {
      clearSelection();
      router.push(detailHref(id));
    }
  }, [route, id, isTablet, isFocused, detailHref]);

  const selectedId = id ?? firstId;
  if (!isTablet || !selectedId) {
    return route === 'detail' && id ? (
      <Detail id={id} onDeleted={goBack} />
    ) : (
      <List onSelect={(chosen) => router.push(detailHref(chosen))} />
    );
  }

  return (
    <Page>
      <View className="flex-1 flex-row">
        <View className="w-[45%] max-w-[420px] border-r border-outline">
          <PaneContext value="list">
            <List selectedId={selectedId} onSelect={(chosen) => router.setParams({ id: chosen })} />
          </PaneContext>
        </View>
        <PaneContext value="detail">
          <Detail
            key={selectedId}
            id={selectedId}
            onDeleted={route === 'list' ? clearSelection : goBack}
          />
        </PaneContext>
      </View>
    </Page>
  );
}

const clearSelection = () => router.setParams({ id: undefined });
