import { useController } from 'react-hook-form';

import { useServices } from '@/lib/services/services';

import { Field, type FieldProps } from './field';

/** `revalidates` names another field whose rule depends on this day. */
export function DateField({ name, revalidates, ...labels }: FieldProps & { revalidates?: string }) {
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
