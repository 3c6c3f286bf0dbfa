import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from './tappable';
import { Numerals, Text, type TextTone } from './text';

type Props = {
  title: string;
  /** Empty lines are left out. */
  captions?: (string | false | null | undefined)[];
  leading?: ReactNode;
  /** A figure, at the end of the row. */
  value?: string;
  valueTone?: TextTone;
  /** Under the figure: a badge, a chevron or a switch. */
  trailing?: ReactNode;
  onPress?: () => void;
};

const LAYOUT = 'min-h-14 flex-row items-center gap-3 px-3.5 py-3';

/** One record in a card. Its end drops to a line of its own when the row is too narrow. */
export function Row({ title, captions = [], leading, value, valueTone, trailing, onPress }: Props) {
  const content = (
    <>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
        <View className="grow basis-28 gap-0.5 overflow-hidden">
          <Text variant="heading">{title}</Text>
          {captions.filter(Boolean).map((caption, index) => (
            <Text key={index} variant="caption" tone="muted">
              {caption}
            </Text>
          ))}
        </View>
        <View className="max-w-full items-end gap-1">
          {value !== undefined && <Numerals tone={valueTone}>{value}</Numerals>}
          {trailing}
        </View>
      </View>
    </>
  );
  return onPress ? (
    <Tappable onPress={() => onPress()} className={LAYOUT}>
      {content}
    </Tappable>
  ) : (
    <View className={LAYOUT}>{content}</View>
  );
}
