import { useController } from 'react-hook-form';

import { useServices } from '@/lib/services/services';

import { Field, type TypedFieldProps } from './field';

export function DateField({ name, revalidates, ...labels }: TypedFieldProps) {
  const { DateInput } = useServices();
  const { field, fieldState } = useController({ name, rules: { deps: revalidates } });
  return (
    <Field {...labels} error={fieldState.error?.message}>
      <DateInput
        label={labels.label}
        value={field.value}
        invalid={fieldState.invalid}
        clearable={!labels.required}
        onChange={field.onChange}
      />
    </Field>
  );
}
