import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/lib/hooks/use-palette';
import type { ColorName } from '@/lib/theme/colors';

export function Spinner({ color = 'accent' }: { color?: ColorName }) {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={usePalette()[color]} />;
}
