import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { phonePickers } from './pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

function givenPhoto(width, height) {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri: 'file:///fresh.jpg' })),
    release() {},
  };
  const context = { renderAsync: async () => image, resize: jest.fn(), release() {} };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

test('cancelling either picker returns nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect([await phonePickers.pickFile(['*/*']), await phonePickers.pickPhotos(3)]).toEqual([
    [],
    [],
  ]);
});

test("the limit holds where Android's picker ignores it", async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] });
  expect(await phonePickers.pickPhotos(2)).toHaveLength(2);
});

test.each([
  [4000, 3000, { width: 2400 }],
  [3000, 4000, { height: 2400 }],
])('a %d by %d photo is shrunk by its longer side', async (width, height, size) => {
  const { context } = givenPhoto(width, height);
  await phonePickers.reencodePhoto('file:///photo.heic', 2400);
  expect(context.resize).toHaveBeenCalledWith(size);
});

test('a small photo is saved afresh as JPEG, and not enlarged', async () => {
  const { context, image } = givenPhoto(800, 600);

  expect(await phonePickers.reencodePhoto('file:///photo.png', 2400)).toBe('file:///fresh.jpg');
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(context.resize).not.toHaveBeenCalled();
});

test('a PNG can stay a PNG', async () => {
  const { image } = givenPhoto(800, 600);
  await phonePickers.reencodePhoto('file:///scan.png', 2400, 'image/png');
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'png' }));
});
