import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PropertyFilter } from '@/components/properties/property-choice';
import { Card } from '@/components/ui/card';
import { Columns } from '@/components/ui/columns';
import { Screen } from '@/components/ui/screen';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { useCashFlow } from '@/lib/hooks/use-figures';
import { usePropertyFilter } from '@/lib/hooks/use-properties';
import { calendarYear, yearOf } from '@/lib/rules/periods';
import { useToday } from '@/lib/stores/today';

import { CashFlowChart } from './cash-flow-chart';
import { CashFlowTable } from './cash-flow-table';
import { CashFlowTotals } from './cash-flow-totals';

export function YearView() {
  const { t } = useTranslation();
  const [year, setYear] = useState(yearOf(useToday()));
  const [propertyId, setPropertyId] = usePropertyFilter();
  const cashFlow = useCashFlow({ ...calendarYear(year), propertyId });

  return (
    <Screen wide title={t('figures.cashFlow')} subtitle={t('figures.cashFlowSubtitle')}>
      <Columns
        first={
          <>
            <Stepper
              previousLabel={t('figures.previousYear')}
              nextLabel={t('figures.nextYear')}
              onStep={(step) => setYear(year + step)}
            >
              <Text variant="heading">{year}</Text>
            </Stepper>
            <PropertyFilter value={propertyId} onChange={setPropertyId} />
            <CashFlowTotals cashFlow={cashFlow} />
            <Card className="p-4">
              <CashFlowChart months={cashFlow.months} />
            </Card>
          </>
        }
        second={
          <CashFlowTable
            months={cashFlow.months}
            onOpen={(month) =>
              router.push({ pathname: '/cash-flow/[month]', params: { month, propertyId } })
            }
          />
        }
      />
    </Screen>
  );
}
