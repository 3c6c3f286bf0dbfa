import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme/colors';

import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Tappable } from './tappable';
import { Numerals, Text, type TextTone } from './text';

type Props = {
  label: string;
  value: string;
  tone?: TextTone;
  caption?: string;
  headline?: boolean;
};

/** What a screen reader says for a figure. */
const describeFigure = ({ label, value, caption }: Props) =>
  [`${label}: ${value}`, caption].filter(Boolean).join(', ');

export function Figure(props: Props) {
  return (
    <View accessible aria-label={describeFigure(props)} className="max-w-full gap-1">
      <FigureLines {...props} />
    </View>
  );
}

/** A figure that opens the rows behind it. */
export function FigureButton({
  onPress,
  className,
  children,
  ...figure
}: PropsWithChildren<Props & { onPress: () => void; className?: string }>) {
  return (
    <Tappable
      aria-label={describeFigure(figure)}
      onPress={() => onPress()}
      className={clsx('min-h-11 min-w-11 max-w-full justify-end gap-1', className)}
    >
      {children}
      <FigureLines {...figure} />
    </Tappable>
  );
}

/** One tile of a `FigureGrid`. It takes a whole line when its amount needs it. */
export function FigureCard({
  icon,
  iconTone,
  ...props
}: Props & { icon: IconName; iconTone: Tone; onPress: () => void }) {
  return (
    <FigureButton
      {...props}
      className="min-w-[47.8%] grow rounded-card border border-outline bg-card p-3.5"
    >
      <View className="mb-2">
        <IconTile icon={icon} tone={iconTone} />
      </View>
    </FigureButton>
  );
}

export function FigureGrid({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}

function FigureLines({ label, value, tone, caption, headline }: Props) {
  return (
    <>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Numerals variant={headline ? 'title' : 'statistic'} tone={tone}>
        {value}
      </Numerals>
      {caption !== undefined && (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      )}
    </>
  );
}
