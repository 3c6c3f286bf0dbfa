import type { Tone } from '@/lib/theme/colors';

// Written out in full, because Tailwind finds classes by reading the source.

export const TINTS: Record<Tone, string> = {
  muted: 'bg-muted-tint',
  accent: 'bg-accent-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
  info: 'bg-info-tint',
};
