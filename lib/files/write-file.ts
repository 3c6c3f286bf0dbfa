import type { Files } from '@/lib/services/files';

export function writeFile(files: Files, uri: string, chunks: Uint8Array[]) {
  const writer = files.openWriter(uri);
  try {
    for (const chunk of chunks) writer.write(chunk);
  } finally {
    writer.close();
  }
}
