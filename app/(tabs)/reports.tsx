import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PropertyFilter } from '@/components/properties/property-choice';
import { openReport } from '@/components/reports/open-report';
import { RangeChoice } from '@/components/reports/range-choice';
import { type RangeReport, TypeChoice } from '@/components/reports/type-choice';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Columns } from '@/components/ui/columns';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { usePropertyFilter } from '@/lib/hooks/use-properties';
import { useTaxYearStartMonth } from '@/lib/hooks/use-settings';
import type { DayRange } from '@/lib/rules/calendar';
import { isProReport } from '@/lib/rules/limits';
import { type Preset, presetRanges } from '@/lib/rules/periods';
import { useCanUsePro } from '@/lib/stores/entitlement';
import { useToday } from '@/lib/stores/today';
import { rangeSchema } from '@/lib/validations/report';

export default function ReportsScreen() {
  const { t } = useTranslation();
  const canUsePro = useCanUsePro();
  const presets = presetRanges(useToday(), useTaxYearStartMonth());
  const [type, setType] = useState<RangeReport>('rentRoll');
  const [period, setPeriod] = useState<Preset | DayRange>('thisMonth');
  const [propertyId, setPropertyId] = usePropertyFilter();
  const range = typeof period === 'string' ? presets[period] : period;

  function chooseType(chosen: RangeReport) {
    if (isProReport(chosen) && !canUsePro)
      return openReport({ type: chosen, ...presets.thisTaxYear, propertyId });
    setType(chosen);
    if (chosen === 'taxSummary' && period === 'thisMonth') setPeriod('thisTaxYear');
  }

  return (
    <Screen isTab wide title={t('shell.tabs.reports')} subtitle={t('reports.subtitle')}>
      <Columns
        first={<TypeChoice value={type} onChange={chooseType} />}
        second={
          <>
            <Card className="gap-3 p-3.5">
              <RangeChoice period={period} range={range} onChange={setPeriod} />
              <PropertyFilter value={propertyId} onChange={setPropertyId} />
              <Button
                label={t('reports.preview')}
                disabled={!rangeSchema.safeParse(range).success}
                onPress={() => openReport({ type, ...range, propertyId })}
              />
            </Card>
            <Text variant="caption" tone="muted" className="text-center">
              {t('reports.elsewhere')}
            </Text>
          </>
        }
      />
    </Screen>
  );
}
