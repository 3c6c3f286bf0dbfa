import { clsx } from 'clsx';
import { View } from 'react-native';

import { useHaptic } from '@/lib/hooks/use-haptic';

import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

export type ChipOption<Value> = { value: Value; label: string; icon?: IconName; count?: number };

type Props<Value> = {
  label: string;
  options: ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One choice among a few, for filters and fields alike. */
export function Chips<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const haptic = useHaptic();
  return (
    <View role="radiogroup" aria-label={label} className="-my-1 flex-row flex-wrap gap-x-1.5">
      {options.map((option) => (
        <Chip
          key={option.value}
          option={option}
          isChosen={option.value === value}
          onPress={() => {
            haptic('selection');
            onChange(option.value);
          }}
        />
      ))}
    </View>
  );
}

type ChipProps = { option: ChipOption<string>; isChosen: boolean; onPress: () => void };

function Chip({ option: { label, icon, count }, isChosen, onPress }: ChipProps) {
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full justify-center py-1"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3',
          isChosen ? 'border-accent bg-accent-tint' : 'border-outline bg-card',
        )}
      >
        {icon && <Icon name={icon} size={14} color={isChosen ? 'accent-text' : 'muted-text'} />}
        <Text variant="label" tone={isChosen ? 'accent' : 'ink'} className="shrink">
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" tone={isChosen ? 'accent' : 'muted'}>
            {count}
          </Text>
        )}
      </View>
    </Tappable>
  );
}
