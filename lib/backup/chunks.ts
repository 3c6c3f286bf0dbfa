import type { FileReader, Files } from '@/lib/services/files';

/** Reads part of a file a piece at a time, so that memory does not grow with the file. */
export function* readChunks(
  reader: FileReader,
  { start, size, chunkSize }: Record<'start' | 'size' | 'chunkSize', number>,
) {
  for (let done = 0; done < size; done += chunkSize) {
    yield reader.read(start + done, Math.min(chunkSize, size - done));
  }
}

export const CHUNK_BYTES = 256 * 1024;

export const NO_BYTES = new Uint8Array(0);

export function* readFile(files: Files, uri: string, size: number) {
  const reader = files.openReader(uri);
  try {
    yield* readChunks(reader, { start: 0, size, chunkSize: CHUNK_BYTES });
  } finally {
    reader.close();
  }
}

export function haveSameBytes(files: Files, uri: string, otherUri: string) {
  const size = files.sizeOf(uri);
  if (size === null || size !== files.sizeOf(otherUri)) return false;

  const otherChunks = readFile(files, otherUri, size);
  try {
    for (const chunk of readFile(files, uri, size)) {
      const other = otherChunks.next().value ?? NO_BYTES;
      for (let index = 0; index < chunk.length; index++) {
        if (chunk[index] !== other[index]) return false;
      }
    }
    return true;
  } finally {
    otherChunks.return();
  }
}
