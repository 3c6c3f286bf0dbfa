import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { EmptyState } from '@/components/ui/empty-state';
import { ItemCard } from '@/components/ui/item-card';
import { ListScreen } from '@/components/ui/list-screen';
import { LONG_LIST, NoMatches, SearchBox } from '@/components/ui/search-box';
import type { ListPaneProps } from '@/components/ui/split-view';
import { useTenantList } from '@/lib/hooks/use-tenants';
import { matchesSearch } from '@/lib/rules/text';

import { TenantLine } from './tenant-line';

const GROUPS = ['current', 'former'] as const;

export function TenantList({ selectedId, onSelect }: ListPaneProps) {
  const { t } = useTranslation();
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('current');
  const [search, setSearch] = useState('');
  const tenants = useTenantList({ group });
  const add = {
    label: t('tenants.add'),
    icon: 'add',
    onPress: () => router.push('/tenants/new'),
  } as const;

  return (
    <ListScreen
      title={t('tenants.title')}
      subtitle={t(`tenants.groups.${group}.count`, { count: tenants.length })}
      actions={tenants.length > 0 && <IconButton {...add} look="primary" />}
      items={tenants.filter((tenant) =>
        matchesSearch(`${tenant.fullName} ${tenant.propertyName}`, search),
      )}
      renderItem={(tenant) => (
        <ItemCard selected={tenant.id === selectedId} onPress={() => onSelect(tenant.id)}>
          <TenantLine tenant={tenant} caption={tenant.propertyName} />
        </ItemCard>
      )}
      empty={
        search ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon="people-outline"
            title={t(`tenants.groups.${group}.emptyTitle`)}
            message={t(`tenants.groups.${group}.emptyMessage`)}
            action={group === 'current' ? add : undefined}
          />
        )
      }
    >
      {(tenants.length > LONG_LIST || search !== '') && (
        <SearchBox placeholder={t('tenants.search')} value={search} onChange={setSearch} />
      )}
      <Chips
        label={t('tenants.status')}
        options={GROUPS.map((value) => ({ value, label: t(`tenants.groups.${value}.label`) }))}
        value={group}
        onChange={setGroup}
      />
    </ListScreen>
  );
}
