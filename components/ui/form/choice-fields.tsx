import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ChipOption, Chips } from '../chips';
import { SelectButton } from '../input';
import { openPicker, type PickerOption } from '../picker-sheet';
import { MonthStepper } from '../stepper';
import { SwitchRow } from '../switch-row';
import { Field, type FieldProps } from './field';

/** `onChosen` is for other fields that follow this one. */
type ChoiceProps = FieldProps & { onChosen?: (value: string, previous: string) => void };

function useChoice({ name, onChosen }: ChoiceProps) {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  function choose(value: string) {
    if (value === field.value) return;
    field.onChange(value);
    onChosen?.(value, field.value);
  }
  return { value: field.value, choose, error: fieldState.error?.message };
}

/** For a short list of choices. */
export function ChipsField({ options, ...props }: ChoiceProps & { options: ChipOption<string>[] }) {
  const { value, choose, error } = useChoice(props);
  return (
    <Field {...props} error={error}>
      <Chips label={props.label} options={options} value={value} onChange={choose} />
    </Field>
  );
}

/** For a long list of choices. */
export function SelectField({ options, ...props }: ChoiceProps & { options: PickerOption[] }) {
  const { t } = useTranslation();
  const { value, choose, error } = useChoice(props);
  return (
    <Field {...props} error={error}>
      <SelectButton
        label={props.label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={t('common.choose')}
        invalid={error !== undefined}
        onPress={() => openPicker({ title: props.label, options, value, onChange: choose })}
      />
    </Field>
  );
}

export function MonthField(props: ChoiceProps) {
  const { value, choose, error } = useChoice(props);
  return (
    <Field {...props} error={error}>
      <MonthStepper month={value} onChange={choose} />
    </Field>
  );
}

export function SwitchField({ name, label }: Pick<FieldProps, 'name' | 'label'>) {
  const { field } = useController<Record<string, boolean>>({ name });
  return <SwitchRow label={label} value={field.value} onChange={field.onChange} />;
}
