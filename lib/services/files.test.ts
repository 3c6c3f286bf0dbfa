import { createMemoryFiles } from '@/dev/memory-files';

import { phoneFiles } from './files';

// The phone's files run on Expo's own mock. The stand-in must behave the same.
describe.each([
  ["the phone's files", phoneFiles],
  ['the stand-in', createMemoryFiles()],
])('%s', (_, files) => {
  const uri = files.cacheUri('new/folder/file.bin');

  function write(...chunks) {
    const writer = files.openWriter(uri);
    for (const chunk of chunks) writer.write(new Uint8Array(chunk));
    writer.close();
  }

  beforeEach(() => write([1, 2], [3, 4, 5]));

  test('what was written in chunks reads back from any offset', () => {
    expect([...files.openReader(uri).read(3, 10)]).toEqual([4, 5]);
  });

  test('writing replaces what was there', () => {
    write([9]);
    expect(files.sizeOf(uri)).toBe(1);
  });

  test('a copy makes its folder and is listed in it', async () => {
    await files.copy(uri, files.documentUri('attachments/copy.bin'));
    expect(files.listNames(files.documentUri('attachments'))).toEqual(['copy.bin']);
  });

  test('a move leaves nothing behind', async () => {
    await files.move(uri, files.cacheUri('moved.bin'));
    expect([files.sizeOf(uri), files.sizeOf(files.cacheUri('moved.bin'))]).toEqual([null, 5]);
  });

  test('moving a missing file spares the one at the destination', async () => {
    await expect(files.move(files.cacheUri('gone.bin'), uri)).rejects.toThrow();
    expect(files.sizeOf(uri)).toBe(5);
  });

  test('removing a folder takes its files, and twice is no error', () => {
    files.remove(files.cacheUri('new'));
    files.remove(files.cacheUri('new'));
    expect(files.sizeOf(uri)).toBeNull();
  });

  test('a missing folder lists as empty', () => {
    expect(files.listNames(files.documentUri('nowhere'))).toEqual([]);
  });
});
