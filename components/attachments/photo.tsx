import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

type Props = { uri: string; label: string; fit?: 'cover' | 'contain'; zoomable?: boolean };

/** Fills its parent. It is never cached on disk, where a deleted photo would live on. */
export function Photo({ uri, label, fit = 'contain', zoomable }: Props) {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      contentFit={fit}
      cachePolicy="none"
      allowDownscaling={!zoomable}
      style={StyleSheet.absoluteFill}
    />
  );
}
