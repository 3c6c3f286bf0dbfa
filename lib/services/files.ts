import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

export type FileReader = { read(offset: number, length: number): Uint8Array; close(): void };

export type FileWriter = { write(bytes: Uint8Array): void; close(): void };

/** Whatever writes to a URI makes its folders and replaces any file already there. */
export type Files = {
  /** In the app's document folder, which is kept. */
  documentUri(path: string): string;
  /** In the app's cache, which the system may clear. */
  cacheUri(path: string): string;
  uniqueName(): string;
  /** Null when the file is missing. */
  sizeOf(uri: string): number | null;
  listNames(folderUri: string): string[];
  readBase64(uri: string): Promise<string>;
  openReader(uri: string): FileReader;
  openWriter(uri: string): FileWriter;
  copy(fromUri: string, toUri: string): Promise<void>;
  move(fromUri: string, toUri: string): Promise<void>;
  /** Takes a file or a whole folder. What is already gone is no error. */
  remove(uri: string): void;
};

export const phoneFiles: Files = {
  documentUri: (path) => Paths.join(Paths.document, path),
  cacheUri: (path) => Paths.join(Paths.cache, path),
  uniqueName: randomUUID,

  sizeOf(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  listNames(folderUri) {
    const folder = new Directory(folderUri);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },

  readBase64: (uri) => new File(uri).base64(),

  openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },

  openWriter(uri) {
    const file = withFolders(uri);
    file.create({ overwrite: true });
    const handle = file.open();
    return { write: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
  },

  copy: async (fromUri, toUri) => existing(fromUri).copy(withFolders(toUri), { overwrite: true }),
  move: async (fromUri, toUri) => existing(fromUri).move(withFolders(toUri), { overwrite: true }),

  remove(uri) {
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
};

/** Expo deletes the destination before it looks for the source. */
function existing(uri: string) {
  const file = new File(uri);
  if (!file.exists) throw new Error(`${file.name} is no longer there`);
  return file;
}

function withFolders(uri: string) {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}
