import { clsx } from 'clsx';
import type { ComponentProps, PropsWithChildren, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { usePalette } from '@/lib/hooks/use-palette';

import { IconButton } from './button';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

type FrameProps = PropsWithChildren<{ invalid?: boolean; focused?: boolean; onPage?: boolean }>;

/** The outlined box around every kind of input. `onPage` is for one that stands outside a card. */
export function InputFrame({ invalid, focused, onPage, children }: FrameProps) {
  const restingBorder = focused ? 'border-accent' : 'border-outline';
  return (
    <View
      className={clsx(
        'min-h-12 flex-row items-center rounded-field border',
        onPage ? 'bg-card' : 'bg-page',
        invalid ? 'border-danger' : restingBorder,
      )}
    >
      {children}
    </View>
  );
}

export function Input({
  className,
  ...props
}: ComponentProps<typeof TextInput> & { ref?: Ref<TextInput> }) {
  const palette = usePalette();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette['muted-text']}
      cursorColor={palette.accent}
      className={clsx(
        'min-h-11 min-w-0 flex-1 px-3 py-3 font-regular text-[14px] text-ink',
        className,
      )}
      {...props}
    />
  );
}

type SelectButtonProps = Omit<FrameProps, 'focused' | 'children'> & {
  label: string;
  /** What is chosen, in words. */
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  trailing?: ReactNode;
  onPress: () => void;
};

/** Looks like an input, and opens a picker. */
export function SelectButton({
  label,
  text,
  placeholder,
  icon,
  trailing,
  onPress,
  ...frame
}: SelectButtonProps) {
  return (
    <InputFrame {...frame}>
      <Tappable
        aria-label={label}
        aria-valuetext={text ?? placeholder}
        onPress={() => onPress()}
        className="min-h-11 flex-1 flex-row items-center gap-2 px-3 py-2"
      >
        {icon && <Icon name={icon} size={16} />}
        <Text tone={text ? 'ink' : 'muted'} className="flex-1">
          {text ?? placeholder}
        </Text>
        {!trailing && <Icon name="chevron-down" size={16} />}
      </Tappable>
      {trailing}
    </InputFrame>
  );
}

export function ClearButton({ label, onPress }: { label: string; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      label={t('common.clear', { label })}
      icon="close-circle"
      look="quiet"
      onPress={onPress}
    />
  );
}
