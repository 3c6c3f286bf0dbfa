import { useTranslation } from 'react-i18next';

import { Chips } from '@/components/ui/chips';
import { Field } from '@/components/ui/form/field';
import { useFormats } from '@/lib/hooks/use-formats';
import type { DayRange } from '@/lib/rules/calendar';
import { type Preset, PRESETS } from '@/lib/rules/periods';
import { useServices } from '@/lib/services/services';
import { rangeSchema } from '@/lib/validations/report';

const CHOICES = [...PRESETS, 'custom'] as const;
const ENDS = ['from', 'to'] as const;

type Props = {
  period: Preset | DayRange;
  range: DayRange;
  onChange: (period: Preset | DayRange) => void;
};

/** A preset, or any two dates. `range` is what the period comes to. */
export function RangeChoice({ period, range, onChange }: Props) {
  const { t } = useTranslation();
  const { dates } = useFormats();
  const { DateInput } = useServices();
  const isPreset = typeof period === 'string';
  const errors = rangeSchema.safeParse(range).error?.flatten().fieldErrors;

  return (
    <>
      <Field label={t('reports.range')} hint={isPreset ? dates.range(range) : undefined}>
        <Chips
          label={t('reports.range')}
          options={CHOICES.map((value) => ({ value, label: t(`reports.periods.${value}`) }))}
          value={isPreset ? period : 'custom'}
          onChange={(choice) => onChange(choice === 'custom' ? range : choice)}
        />
      </Field>
      {!isPreset &&
        ENDS.map((end) => (
          <Field key={end} label={t(`reports.${end}`)} error={errors?.[end]?.[0]} required>
            <DateInput
              label={t(`reports.${end}`)}
              value={range[end]}
              invalid={errors?.[end] !== undefined}
              clearable={false}
              onChange={(day) => onChange({ ...range, [end]: day })}
            />
          </Field>
        ))}
    </>
  );
}
