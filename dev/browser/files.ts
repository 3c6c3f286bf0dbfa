import { createStore, del, entries, set } from 'idb-keyval';

import { createMemoryFiles } from '../memory-files';

const store = createStore('files', 'files');

/** Copies each change to IndexedDB, so that files survive a reload. */
class SavedContents extends Map<string, Uint8Array> {
  set(uri: string, bytes: Uint8Array) {
    void set(uri, bytes, store);
    return super.set(uri, bytes);
  }

  delete(uri: string) {
    void del(uri, store);
    return super.delete(uri);
  }
}

export async function loadBrowserFiles() {
  const files = createMemoryFiles(new SavedContents(await entries<string, Uint8Array>(store)));
  const addresses = new WeakMap<Uint8Array, string>();

  /** A URI that the page can show or download, and that the files still know. */
  function showable(uri: string) {
    if (files.sizeOf(uri) === null) return uri;
    const bytes = files.read(uri);
    const type = uri.endsWith('.pdf') ? 'application/pdf' : 'application/octet-stream';
    const address =
      addresses.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()], { type }));
    addresses.set(bytes, address);
    return `${address}#${uri}`;
  }

  return {
    ...files,
    showable,
    documentUri: (path: string) => showable(files.documentUri(path)),
    /** Takes in what one of the browser's own APIs produced. */
    async saveToCache(response: Response, path: string) {
      const uri = files.cacheUri(path);
      files.write(uri, new Uint8Array(await response.arrayBuffer()));
      return showable(uri);
    },
  };
}

export type BrowserFiles = Awaited<ReturnType<typeof loadBrowserFiles>>;
