import { fromByteArray } from 'base64-js';

import type { Files } from '@/lib/services/files';

/** The file system of tests and the browser preview. `contents` maps each URI to its bytes. */
export function createMemoryFiles(contents = new Map<string, Uint8Array>()) {
  function read(uri: string) {
    const bytes = contents.get(keyOf(uri));
    if (!bytes) throw new Error(`No such file: ${uri}`);
    return bytes;
  }

  const write = (uri: string, bytes: Uint8Array) => void contents.set(keyOf(uri), bytes);
  const inside = (folderUri: string) =>
    [...contents.keys()].filter((uri) => uri.startsWith(`${folderUri}/`));

  const files: Files = {
    documentUri: (path) => `memory://documents/${path}`,
    cacheUri: (path) => `memory://cache/${path}`,
    uniqueName: () => Math.random().toString(36).slice(2),
    sizeOf: (uri) => contents.get(keyOf(uri))?.length ?? null,
    listNames: (folderUri) => inside(folderUri).map((uri) => uri.slice(folderUri.length + 1)),
    readBase64: async (uri) => fromByteArray(read(uri)),
    openReader(uri) {
      const bytes = read(uri);
      return { read: (offset, length) => bytes.slice(offset, offset + length), close() {} };
    },
    openWriter(uri) {
      const chunks: Uint8Array[] = [];
      return {
        write: (bytes) => chunks.push(bytes.slice()),
        close: () => write(uri, join(chunks)),
      };
    },
    copy: async (fromUri, toUri) => write(toUri, read(fromUri)),
    async move(fromUri, toUri) {
      write(toUri, read(fromUri));
      files.remove(fromUri);
    },
    remove(uri) {
      for (const each of [keyOf(uri), ...inside(uri)]) contents.delete(each);
    },
  };

  return { ...files, contents, read, write };
}

/** The preview puts a `blob:` address and `#` before a URI, so that the page can show the file. */
const keyOf = (uri: string) => uri.replace(/^blob:[^#]*#/, '');

function join(chunks: Uint8Array[]) {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
