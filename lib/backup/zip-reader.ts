// fflate's streaming Unzip finds the end of an entry by scanning for a four-byte signature, which a
// photo can hold by chance, and it verifies no checksum. So entries are found through the zip's own
// directory. The offsets are those of the ZIP specification (APPNOTE.TXT, section 4.3).

import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

import { Refusal } from '@/lib/rules/refusal';
import type { FileReader } from '@/lib/services/files';

import { CHUNK_BYTES, NO_BYTES, readChunks } from './chunks';

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const STORED = 0;
const MAX_DIRECTORY_BYTES = 16_000_000;

/** Deflate can grow a thousandfold, so it is fed little at a time. */
const DEFLATED_CHUNK_BYTES = 16 * 1024;

export type ZipEntry = {
  name: string;
  size: number;
  storedSize: number;
  crc: number;
  headerAt: number;
  isDeflated: boolean;
};

const damaged = () => new Refusal('backup.damaged');

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function readHeader(reader: FileReader, at: number, { signature, size }: typeof LOCAL_HEADER) {
  const view = viewOf(reader.read(at, size));
  return view.byteLength === size && view.getUint32(0, true) === signature ? view : null;
}

export function listZipEntries(reader: FileReader, fileSize: number): ZipEntry[] {
  if (!readHeader(reader, 0, LOCAL_HEADER))
    throw new Refusal(fileSize === 0 ? 'backup.cutOff' : 'backup.foreign');
  const end = readHeader(reader, fileSize - END_RECORD.size, END_RECORD);
  if (!end) throw new Refusal('backup.cutOff');

  const directory = reader.read(
    end.getUint32(16, true),
    Math.min(end.getUint32(12, true), MAX_DIRECTORY_BYTES),
  );
  const entries: ZipEntry[] = [];
  let at = 0;
  while (entries.length < end.getUint16(10, true)) {
    const header = viewOf(directory.subarray(at, at + DIRECTORY_HEADER.size));
    if (
      header.byteLength < DIRECTORY_HEADER.size ||
      header.getUint32(0, true) !== DIRECTORY_HEADER.signature
    )
      throw damaged();
    const nameEnd = at + DIRECTORY_HEADER.size + header.getUint16(28, true);
    entries.push({
      name: strFromU8(directory.subarray(at + DIRECTORY_HEADER.size, nameEnd), true),
      isDeflated: header.getUint16(10, true) !== STORED,
      crc: header.getInt32(16, true),
      storedSize: header.getUint32(20, true),
      size: header.getUint32(24, true),
      headerAt: header.getUint32(42, true),
    });
    at = nameEnd + header.getUint16(30, true) + header.getUint16(32, true);
  }
  if (entries.some(({ headerAt, storedSize }) => headerAt + storedSize > fileSize)) throw damaged();
  return entries;
}

/** The entry's bytes, in chunks. It throws if their size or checksum is not what the zip says. */
export function* readZipEntry(reader: FileReader, entry: ZipEntry) {
  // fflate offers its CRC-32 only through this class.
  const checksum = new ZipPassThrough(entry.name);
  checksum.ondata = () => undefined;

  for (const chunk of entry.isDeflated
    ? inflate(readStored(reader, entry))
    : readStored(reader, entry)) {
    checksum.push(chunk);
    if (checksum.size > entry.size) throw damaged();
    yield chunk;
  }
  checksum.push(NO_BYTES, true);
  if (checksum.size !== entry.size || checksum.crc !== entry.crc) throw damaged();
}

function readStored(reader: FileReader, { headerAt, storedSize, isDeflated }: ZipEntry) {
  const header = readHeader(reader, headerAt, LOCAL_HEADER);
  if (!header) throw damaged();
  const start =
    headerAt + LOCAL_HEADER.size + header.getUint16(26, true) + header.getUint16(28, true);
  return readChunks(reader, {
    start,
    size: storedSize,
    chunkSize: isDeflated ? DEFLATED_CHUNK_BYTES : CHUNK_BYTES,
  });
}

function* inflate(chunks: Iterable<Uint8Array>) {
  const inflated: Uint8Array[] = [];
  const stream = new Inflate((bytes) => inflated.push(bytes));
  for (const chunk of chunks) {
    try {
      stream.push(chunk);
    } catch {
      throw damaged();
    }
    yield* inflated.splice(0);
  }
}
