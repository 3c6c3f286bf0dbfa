import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useProAction } from '@/components/paywall/locks';

/** Each name is also the feature's route and its group of strings. */
export const FEATURES = ['documents', 'inspections', 'maintenance', 'screening'] as const;

export const FEATURE_ICONS = {
  documents: 'folder',
  inspections: 'clipboard',
  maintenance: 'construct',
  screening: 'person-add',
} as const;

export type Feature = (typeof FEATURES)[number];

export function useAddRecordAction(feature: Feature, propertyId: string | undefined) {
  const { t } = useTranslation();
  return useProAction({
    label: t(`${feature}.add`),
    icon: 'add',
    onPress: () => router.push({ pathname: `/${feature}/new`, params: { propertyId } }),
  });
}
