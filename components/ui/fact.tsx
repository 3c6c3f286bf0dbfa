import { View } from 'react-native';

import { Numerals, Text, type TextTone } from './text';

/** A label and its value on one line. It renders nothing without a value. */
export function Fact({
  label,
  value,
  tone,
}: {
  label: string;
  value: string | null;
  tone?: TextTone;
}) {
  if (!value) return null;
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      className="flex-row flex-wrap items-baseline justify-between gap-x-4"
    >
      <Text variant="detail" tone="muted">
        {label}
      </Text>
      <Numerals variant="label" tone={tone}>
        {value}
      </Numerals>
    </View>
  );
}
