import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useAnnounce } from '@/lib/hooks/use-announce';

import { Text } from '../text';

/** What every field takes. `name` is its key in the surrounding form's schema. */
export type FieldProps = { name: string; label: string; required?: boolean; hint?: string };

type Props = PropsWithChildren<Omit<FieldProps, 'name'> & { error?: string }>;

/** A control with its label above it, and its error or hint below. */
export function Field({ label, required, hint, error, children }: Props) {
  useAnnounce(error);
  return (
    <View className="gap-1.5">
      <Text variant="label">
        {label}
        {required && (
          <Text variant="label" tone="danger">
            {' *'}
          </Text>
        )}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** `revalidates` names another field whose rule depends on this one. */
export type TypedFieldProps = FieldProps & { revalidates?: string };

/** Short fields side by side, where there is room. */
export function FieldRow({ children }: PropsWithChildren) {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      {Children.map(children, (field) => (
        <View className="grow basis-36">{field}</View>
      ))}
    </View>
  );
}
