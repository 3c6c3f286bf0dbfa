import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddPropertyAction } from '@/components/properties/use-add-property-action';
import { Button } from '@/components/ui/button';
import { RowsCard } from '@/components/ui/card';
import { Chips } from '@/components/ui/chips';
import { EmptyState } from '@/components/ui/empty-state';
import { Field } from '@/components/ui/form/field';
import { IconTile } from '@/components/ui/icon-tile';
import { ListScreen } from '@/components/ui/list-screen';
import { MenuRow } from '@/components/ui/menu';
import { Row } from '@/components/ui/row';
import { usePerformance } from '@/lib/hooks/use-figures';
import { useFormats } from '@/lib/hooks/use-formats';

import { type Measure, MEASURES, Measures } from './measures';

export function PerformanceList() {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  const { window, rows, portfolio, generalExpenses } = usePerformance();
  const addProperty = useAddPropertyAction();
  const [sortBy, setSortBy] = useState<Measure>('net');
  const rank = (row: (typeof rows)[number]) => row[sortBy] ?? Number.MIN_SAFE_INTEGER;

  return (
    <ListScreen
      wide
      title={t('figures.performance')}
      subtitle={dates.range(window)}
      items={[...rows].sort((a, b) => rank(b) - rank(a))}
      renderItem={(row) => (
        <RowsCard>
          <MenuRow
            icon="home"
            title={row.name}
            onPress={() => router.push(`/properties/${row.id}`)}
          />
          <Measures name={row.name} figures={row} />
          {row.purchasePrice === null && (
            <Button
              label={t('figures.addPurchasePrice')}
              icon="add"
              look="quiet"
              small
              onPress={() => router.push(`/properties/${row.id}/edit`)}
            />
          )}
        </RowsCard>
      )}
      empty={
        <EmptyState
          icon="trending-up"
          title={t('properties.emptyTitle')}
          message={t('figures.noPerformanceMessage')}
          action={addProperty}
        />
      }
    >
      {rows.length > 0 && (
        <>
          <RowsCard>
            <Row
              leading={<IconTile icon="business" tone="info" />}
              title={t('figures.portfolio')}
              captions={[
                generalExpenses > 0 &&
                  t('figures.generalExpenses', { amount: money.format(generalExpenses) }),
                rows.some((row) => row.purchasePrice === null) && t('figures.portfolioYield'),
              ]}
            />
            <Measures name={t('figures.portfolio')} figures={portfolio} />
          </RowsCard>
          <Field label={t('figures.sortBy')}>
            <Chips
              label={t('figures.sortBy')}
              options={MEASURES.map((value) => ({ value, label: t(`figures.measures.${value}`) }))}
              value={sortBy}
              onChange={setSortBy}
            />
          </Field>
        </>
      )}
    </ListScreen>
  );
}
