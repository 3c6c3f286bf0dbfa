import { clsx } from 'clsx';
import { Text as NativeText, type TextProps } from 'react-native';

const VARIANTS = {
  display: 'font-brand text-[30px]',
  brand: 'font-brand text-[18px]',
  title: 'font-semibold text-[22px]',
  statistic: 'font-semibold text-[18px]',
  button: 'font-semibold text-[15px]',
  heading: 'font-semibold text-[14px]',
  body: 'font-regular text-[14px] leading-[20px]',
  label: 'font-semibold text-[13px]',
  detail: 'font-regular text-[13px] leading-[18px]',
  badge: 'font-semibold text-[12px]',
  caption: 'font-regular text-[12px] leading-[16px]',
  overline: 'font-semibold text-[12px] uppercase tracking-[1px]',
  tiny: 'font-semibold text-[10px]',
};

const TONES = {
  ink: 'text-ink',
  onFill: 'text-on-fill',
  muted: 'text-muted-text',
  accent: 'text-accent-text',
  success: 'text-success-text',
  warning: 'text-warning-text',
  danger: 'text-danger-text',
  info: 'text-info-text',
};

export type TextTone = keyof typeof TONES;

type Props = TextProps & { variant?: keyof typeof VARIANTS; tone?: TextTone };

export function Text({ variant = 'body', tone = 'ink', className, ...props }: Props) {
  return (
    <NativeText
      // As in the system's own type scale, what is already large grows less.
      maxFontSizeMultiplier={variant === 'title' || variant === 'display' ? 1.5 : 2}
      className={clsx(VARIANTS[variant], TONES[tone], className)}
      {...props}
    />
  );
}

/** Figures whose digits line up. They wrap when they must, and are never cut short. */
export function Numerals({ variant = 'heading', ...props }: Props) {
  return (
    <Text
      variant={variant}
      style={{ fontVariant: ['tabular-nums'], maxWidth: '100%' }}
      {...props}
    />
  );
}
