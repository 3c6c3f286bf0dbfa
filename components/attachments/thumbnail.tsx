import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useServices } from '@/lib/services/services';

import { Photo } from './photo';
import { openPhoto } from './photo-viewer';

const TILE =
  'min-h-24 min-w-24 items-center justify-center gap-1 overflow-hidden rounded-field border border-outline bg-muted-tint p-1';

export function Thumbnail({ uri, label, isPdf }: { uri: string; label: string; isPdf?: boolean }) {
  const { t } = useTranslation();
  const isMissing = useServices().files.sizeOf(uri) === null;

  if (isMissing || isPdf) {
    return (
      <View className={TILE}>
        <Icon name={isMissing ? 'alert-circle-outline' : 'document-text-outline'} size={24} />
        <Text variant="caption" tone="muted">
          {isMissing ? t('attachments.missing') : label}
        </Text>
      </View>
    );
  }
  return (
    <Tappable aria-label={label} onPress={() => openPhoto({ uri, label })} className={TILE}>
      <Photo uri={uri} label={label} fit="cover" />
    </Tappable>
  );
}
