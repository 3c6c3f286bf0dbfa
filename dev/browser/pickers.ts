import { phonePickers, type PickedFile, type Pickers } from '@/lib/services/pickers';

import type { BrowserFiles } from './files';

/** Expo's pickers work in a browser. What they return is copied into the preview's files. */
export function browserPickers(files: BrowserFiles): Pickers {
  const save = async (uri: string) =>
    files.saveToCache(await fetch(uri), `DocumentPicker/${files.uniqueName()}`);
  const saveAll = (picked: PickedFile[]) =>
    Promise.all(picked.map(async (file) => ({ ...file, uri: await save(file.uri) })));

  return {
    pickFile: (mimeTypes) => phonePickers.pickFile(mimeTypes).then(saveAll),
    pickPhotos: (limit) => phonePickers.pickPhotos(limit).then(saveAll),
    reencodePhoto: (...request) => phonePickers.reencodePhoto(...request).then(save),
  };
}
