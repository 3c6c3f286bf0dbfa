import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type { ZodType, ZodTypeDef } from 'zod';

/** A form whose fields hold what was typed, and whose schema turns that into what is saved. */
export function useZodForm<Fields extends FieldValues, Saved>(
  schema: ZodType<Saved, ZodTypeDef, Fields>,
  defaultValues: NoInfer<DefaultValues<Fields>>,
) {
  return useForm<Fields, unknown, Saved>({
    resolver: zodResolver(schema),
    defaultValues,
    mode: 'all',
  });
}
