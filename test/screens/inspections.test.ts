import { screen } from '@testing-library/react-native';

import { createMemoryFiles } from '@/dev/memory-files';
import { createBooks, givenProperty } from '@/test/support/books';
import { choose, fill, tap } from '@/test/support/landlord';
import { launchPro } from '@/test/support/plans';
import { givenInspection, givenStoredFile, pickedFile, storedTexts } from '@/test/support/records';
import { sharedFile } from '@/test/support/reports';

let db, files, propertyId;
beforeEach(() => {
  db = createBooks();
  files = createMemoryFiles();
  propertyId = givenProperty(db);
});

async function startWithTwoPhotos() {
  const { pickers } = await launchPro({ db, files, url: '/inspections' });
  pickers.pickPhotos.mockResolvedValue(
    ['a', 'b'].map((name) => pickedFile(files, name, 'image/*', 'photo')),
  );
  for (const step of ['Add inspection', 'Add photos', 'Choose from photos']) await tap(step);
}

test('an inspection is saved with its score and several photos', async () => {
  await startWithTwoPhotos();
  await choose('Move-out');
  await fill({ Score: '85' });
  await tap('Save');

  await tap('Move-out inspection');

  expect(screen.getByLabelText(/^Score: 85/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Photo/ })).toHaveLength(2);
});

test('when the second photo fails to copy, the first is not left behind', async () => {
  files.copy = jest.fn().mockImplementationOnce(files.copy).mockRejectedValue(new Error('ENOSPC'));
  await startWithTwoPhotos();

  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
  expect(storedTexts(files)).toEqual([]);
});

describe('a saved inspection', () => {
  let app;
  beforeEach(async () => {
    const photos = [
      givenStoredFile(files, 'a.jpg', 'hall'),
      givenStoredFile(files, 'b.jpg', 'kitchen'),
    ];
    const id = givenInspection(db, { propertyId, photos, score: 90, notes: 'Crack <5 mm' });
    app = await launchPro({ db, files, url: `/inspections/${id}` });
  });

  test('keeps its other photos when one is removed', async () => {
    for (const step of ['Edit inspection', 'Remove Photo 1', 'Save']) await tap(step);
    expect(storedTexts(files)).toEqual(['kitchen']);
  });

  test('is shared as a PDF with its findings and photos', async () => {
    await tap('Share as PDF');

    const { name, text } = sharedFile(app);
    expect(name).toBe('Doorbook-Move-in-inspection-Alder-Cottage-2027-03-10.pdf');
    expect(text).toMatch(/Score 90.*Crack &lt;5 mm.*<img src="data:.*<img src="data:/s);
  });

  test('is still shared when a photo is missing', async () => {
    files.remove(files.documentUri('attachments/a.jpg'));
    await tap('Share as PDF');
    expect(sharedFile(app).text).toContain('Photo 1 · File missing');
  });
});
