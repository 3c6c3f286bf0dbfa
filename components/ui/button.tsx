import { clsx } from 'clsx';

import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Tappable } from './tappable';
import { Text } from './text';

const LOOKS = {
  primary: { box: 'border-accent-fill bg-accent-fill', tone: 'onFill', color: 'on-fill' },
  destructive: { box: 'border-danger-fill bg-danger-fill', tone: 'onFill', color: 'on-fill' },
  outline: { box: 'border-outline bg-card', tone: 'ink', color: 'ink' },
  tinted: { box: 'border-accent-tint bg-accent-tint', tone: 'accent', color: 'accent-text' },
  quiet: { box: 'border-transparent', tone: 'accent', color: 'accent-text' },
} as const;

/** Something that the landlord can do, wherever it is offered. */
export type Action = { label: string; icon?: IconName; onPress: () => void };

type Props = Action & { look?: keyof typeof LOOKS };

export function Button({
  label,
  icon,
  onPress,
  look = 'primary',
  disabled,
  busy,
  small,
  className,
}: Props & { disabled?: boolean; busy?: boolean; small?: boolean; className?: string }) {
  const { box, tone, color } = LOOKS[look];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-1.5 rounded-card border py-2',
        small ? 'min-h-11 min-w-11 px-3' : 'min-h-12 px-4',
        box,
        disabled && 'opacity-40',
        className,
      )}
    >
      {busy ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} color={color} size={small ? 16 : 18} />
      )}
      <Text variant={small ? 'label' : 'button'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}

export function IconButton({ label, icon, onPress, look = 'outline' }: Props & { icon: IconName }) {
  const { box, color } = LOOKS[look];
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      className={clsx('h-11 w-11 items-center justify-center rounded-field border', box)}
    >
      <Icon name={icon} color={color} size={20} />
    </Tappable>
  );
}
