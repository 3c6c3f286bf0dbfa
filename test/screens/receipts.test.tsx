import { screen } from '@testing-library/react-native';

import { createMemoryFiles } from '@/dev/memory-files';
import { createBooks, givenExpense } from '@/test/support/books';
import { fill, tap } from '@/test/support/landlord';
import { launch } from '@/test/support/launch';
import { launchLapsed, launchPro, paywall } from '@/test/support/plans';
import { givenStoredFile, pickedFile, storedTexts } from '@/test/support/records';

const mockCamera = { requestPermission: jest.fn(), takePictureAsync: jest.fn() };

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  return {
    useCameraPermissions: () => [null, mockCamera.requestPermission],
    CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => mockCamera);
      useEffect(() => onCameraReady(), [onCameraReady]);
      return null;
    },
  };
});

const url = '/expenses';

let db, files;
beforeEach(() => {
  db = createBooks();
  files = createMemoryFiles();
});

async function openCamera({ granted }) {
  mockCamera.requestPermission.mockResolvedValue({ granted });
  const app = await launchPro({ db, files, url: '/expenses/new' });
  await tap('Add receipt');
  await tap('Take photo');
  return app;
}

test('a receipt can be photographed, and retaken', async () => {
  await openCamera({ granted: true });
  mockCamera.takePictureAsync
    .mockResolvedValueOnce(pickedFile(files, 'blurred.jpg', 'image/jpeg', 'photo'))
    .mockResolvedValueOnce(pickedFile(files, 'sharp.jpg', 'image/jpeg', 'photo'));

  for (const step of ['Take photo', 'Retake', 'Take photo', 'Use photo']) await tap(step);
  await fill({ Amount: '20' });
  await tap('Save');

  expect(storedTexts(files)).toEqual(['re-encoded sharp.jpg']);
});

test('a refused camera explains itself and links to system settings', async () => {
  const { links } = await openCamera({ granted: false });
  expect(screen.getByText('The camera is off for Doorbook')).toBeOnTheScreen();

  await tap('Open settings');

  expect(links.openSystemSettings).toHaveBeenCalled();
});

test('on Free the receipt field opens the Paywall', async () => {
  await launch({ url: '/expenses/new' });
  await tap('Receipt');
  expect(paywall()).toBeOnTheScreen();
});

describe('an expense with a receipt', () => {
  beforeEach(() => {
    givenExpense(db, { receipt: { ...givenStoredFile(files, 'till.jpg'), title: 'Hardware' } });
  });

  test.each([
    ['on Pro', launchPro],
    ['after a lapse', launchLapsed],
  ])('keeps it when edited %s', async (_, start) => {
    await start({ db, files, url });
    await tap('Repairs');
    await fill({ Amount: '21' });
    await tap('Save');

    await tap('Repairs');
    await tap('Open receipt');

    expect(screen.getByRole('button', { name: 'Enlarge photo' })).toBeOnTheScreen();
  });

  test('loses its file only once its removal is saved', async () => {
    await launchPro({ db, files, url });
    await tap('Repairs');

    await tap('Remove Photo 1');
    expect(storedTexts(files)).toHaveLength(1);

    await tap('Save');
    expect(storedTexts(files)).toEqual([]);
  });

  test('takes the file with it when deleted', async () => {
    await launchPro({ db, files, url });
    for (const step of ['Repairs', 'Delete expense', 'Delete']) await tap(step);
    expect(storedTexts(files)).toEqual([]);
  });
});
