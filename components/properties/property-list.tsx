import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListScreen } from '@/components/ui/list-screen';
import { LONG_LIST, NoMatches, SearchBox } from '@/components/ui/search-box';
import type { ListPaneProps } from '@/components/ui/split-view';
import { usePropertyList } from '@/lib/hooks/use-properties';
import { fullAddress } from '@/lib/rules/address';
import { matchesSearch } from '@/lib/rules/text';

import { PropertyListItem } from './property-list-item';
import { useAddPropertyAction } from './use-add-property-action';

export function PropertyList({ selectedId, onSelect }: ListPaneProps) {
  const { t } = useTranslation();
  const properties = usePropertyList();
  const add = useAddPropertyAction();
  const [search, setSearch] = useState('');

  return (
    <ListScreen
      isTab
      title={t('shell.tabs.properties')}
      subtitle={t('common.records.properties', { count: properties.length })}
      actions={properties.length > 0 && <IconButton {...add} look="primary" />}
      items={properties.filter((property) =>
        matchesSearch(`${property.name} ${fullAddress(property)}`, search),
      )}
      renderItem={(property) => (
        <PropertyListItem
          property={property}
          selected={property.id === selectedId}
          onPress={() => onSelect(property.id)}
        />
      )}
      empty={
        search ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon="business-outline"
            title={t('properties.emptyTitle')}
            message={t('properties.emptyMessage')}
            action={add}
          />
        )
      }
    >
      {(properties.length > LONG_LIST || search !== '') && (
        <SearchBox placeholder={t('properties.search')} value={search} onChange={setSearch} />
      )}
    </ListScreen>
  );
}
