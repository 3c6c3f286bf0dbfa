import { Switch, View } from 'react-native';

import { useHaptic } from '@/lib/hooks/use-haptic';
import { usePalette } from '@/lib/hooks/use-palette';

import { Tappable } from './tappable';
import { Text } from './text';

type Props = {
  label: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the control, since the system's switch alone is smaller than a thumb. */
export function SwitchRow({ label, caption, value, onChange }: Props) {
  const palette = usePalette();
  const haptic = useHaptic();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => {
        onChange(!value);
        haptic('selection');
      }}
      className="min-h-11 flex-row items-center gap-3"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="heading">{label}</Text>
        {caption !== undefined && (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        )}
      </View>
      <View aria-hidden className="pointer-events-none">
        <Switch
          value={value}
          trackColor={{ true: palette.accent, false: palette.muted }}
          thumbColor={palette['on-fill']}
        />
      </View>
    </Tappable>
  );
}
