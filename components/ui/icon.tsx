import Ionicons from '@expo/vector-icons/Ionicons';

import { usePalette } from '@/lib/hooks/use-palette';
import type { ColorName } from '@/lib/theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; color?: ColorName; size?: number };

export function Icon({ name, color = 'muted-text', size = 18 }: Props) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} color={palette[color]} size={size} />;
}
