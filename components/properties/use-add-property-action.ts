import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/ui/button';

export function useAddPropertyAction(): Required<Action> {
  const { t } = useTranslation();
  return { label: t('properties.add'), icon: 'add', onPress: () => router.push('/properties/new') };
}
