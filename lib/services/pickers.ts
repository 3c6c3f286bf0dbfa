import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

export type PickedFile = { uri: string; name?: string; mimeType?: string };

/** What each returns is a copy in the cache. Cancelling returns nothing. */
export type Pickers = {
  pickFile(mimeTypes: string[]): Promise<PickedFile[]>;
  pickPhotos(limit: number): Promise<PickedFile[]>;
  /** A fresh copy no larger than `longestSide` pixels, with none of the original's metadata. */
  reencodePhoto(uri: string, longestSide: number, mimeType?: string): Promise<string>;
};

export const phonePickers: Pickers = {
  async pickFile(type) {
    const { assets } = await getDocumentAsync({ type, copyToCacheDirectory: true });
    return assets ?? [];
  },

  // The system's photo picker needs no permission.
  async pickPhotos(limit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
    return (assets ?? [])
      .slice(0, limit)
      .map(({ uri, mimeType = 'image/*' }) => ({ uri, mimeType }));
  },

  async reencodePhoto(uri, longestSide, mimeType) {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    if (Math.max(original.width, original.height) > longestSide) {
      context.resize(
        original.width > original.height ? { width: longestSide } : { height: longestSide },
      );
    }
    const resized = await context.renderAsync();
    const saved = await resized.saveAsync({
      format: mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: 0.8,
    });
    // Decoded photos are large, and several in a row would wait too long for garbage collection.
    for (const held of new Set([context, original, resized])) held.release();
    return saved.uri;
  },
};
