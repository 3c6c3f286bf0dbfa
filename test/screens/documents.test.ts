import { screen } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { createMemoryFiles } from '@/dev/memory-files';
import { countRows } from '@/lib/db/database';
import { documents } from '@/lib/db/schema';
import { leavingNoStrayFiles } from '@/lib/files/stray-files';
import { createBooks, failOn, givenTenant } from '@/test/support/books';
import { choose, fill, select, tap } from '@/test/support/landlord';
import { launchLapsed, launchPro } from '@/test/support/plans';
import { givenDocument, pickedFile, storedTexts } from '@/test/support/records';
import { sharedFile } from '@/test/support/reports';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));

let db, files;
beforeEach(() => {
  jest.restoreAllMocks();
  db = createBooks();
  files = createMemoryFiles();
  givenTenant(db);
});

describe('adding a document', () => {
  async function attach(name, mimeType, contents) {
    const { pickers } = await launchPro({ db, files, url: '/documents' });
    pickers.pickFile.mockResolvedValue([pickedFile(files, name, mimeType, contents)]);
    await tap('Add document');
    await tap('Add file');
    await tap('Choose a file');
  }
  const attachLease = () => attach('Lease 2027.pdf', 'application/pdf', '%PDF-1.7');

  test("a PDF is stored, under its file's name and its tenant", async () => {
    await attachLease();
    await select('Tenant', 'Ava Sample');
    await tap('Save');

    expect(screen.getByRole('button', { name: 'Lease 2027' })).toHaveTextContent(
      /Alder Cottage · Ava Sample/,
    );
    expect(storedTexts(files)).toEqual(['%PDF-1.7']);
  });

  test('a PDF is known by its contents when its name and type say nothing', async () => {
    await attach('download', 'application/octet-stream', '%PDF-1.7');
    expect(screen.getByRole('button', { name: 'Remove PDF' })).toBeOnTheScreen();
  });

  test('only the re-encoded copy of a photo is kept', async () => {
    await attach('IMG_1.HEIC', 'image/heic', 'photo with a location');
    await tap('Save');

    expect([...files.contents.values()].map(String)).toEqual(['re-encoded IMG_1.HEIC']);
  });

  test.each([
    ['over 20 MB', 'application/pdf', '%PDF-'.padEnd(20 * 1024 * 1024 + 1)],
    ['neither a PDF nor an image', 'application/pdf', 'a letter renamed'],
  ])('a file that is %s is refused', async (reason, mimeType, contents) => {
    await attach('scan.pdf', mimeType, contents);

    expect(screen.getByRole('alert')).toHaveTextContent(reason, { exact: false });
    expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
  });

  test('a cancelled form leaves no file anywhere', async () => {
    await attachLease();
    await tap('Back');
    await tap('Discard');

    expect(files.contents.size).toBe(0);
  });

  test('a failed save leaves no stored file', async () => {
    await attachLease();
    failOn(db, 'insert on documents');
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/wasn't saved/);
    expect(storedTexts(files)).toEqual([]);
  });

  test('a failed copy leaves no record', async () => {
    files.copy = () => Promise.reject(new Error('No space left on device'));
    await attachLease();
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
    expect(countRows(db, documents)).toBe(0);
  });
});

describe('a stored document', () => {
  let url;
  beforeEach(() => {
    url = `/documents/${givenDocument(db, files)}`;
  });

  test('keeps its file when edited', async () => {
    await launchPro({ db, files, url });
    await tap('Edit document');
    await fill({ Title: 'Old lease' });
    await tap('Save');

    expect(screen.getByRole('heading', { name: 'Old lease' })).toBeOnTheScreen();
    expect(storedTexts(files)).toEqual(['contents of lease.pdf']);
  });

  test('is shared under its title, after a lapse too', async () => {
    const app = await launchLapsed({ db, files, url });
    await tap('Share');
    expect(sharedFile(app)).toMatchObject({
      name: 'Signed-lease.pdf',
      text: 'contents of lease.pdf',
    });
  });

  test('still opens when the document folder has a new path', async () => {
    const moved = {
      ...createMemoryFiles(),
      documentUri: (path) => `memory://new-container/${path}`,
    };
    moved.write('memory://new-container/attachments/lease.pdf', new Uint8Array(1));

    await launchPro({ db, files: moved, url });

    expect(screen.UNSAFE_getByType('WebView').props.source.uri).toBe(
      'memory://new-container/attachments/lease.pdf',
    );
  });

  test('keeps its file when its deletion fails', async () => {
    await launchPro({ db, files, url });
    failOn(db, 'delete on documents');

    await tap('More actions');
    await tap('Delete document');
    await tap('Delete');

    expect(storedTexts(files)).toHaveLength(1);
  });

  test('shows "File missing" with delete when its file is gone', async () => {
    await launchPro({ db, url });
    expect(screen.getByText('File missing')).toBeOnTheScreen();

    await tap('Delete document');
    await tap('Delete');

    expect(countRows(db, documents)).toBe(0);
  });

  test('says so on an Android phone with no PDF viewer', async () => {
    await launchPro({ db, files, url: '/documents' });
    jest.replaceProperty(Platform, 'OS', 'android');
    startActivityAsync.mockRejectedValue(new Error('No Activity found'));

    await tap('Signed lease');
    await tap('Open PDF');

    expect(screen.getByText(/no PDF viewer/)).toBeOnTheScreen();
  });

  test('is left out by a filter for another type', async () => {
    givenDocument(db, files, { name: 'policy.pdf', title: 'Policy', type: 'insurance' });
    await launchPro({ db, files, url: '/documents' });

    await choose('Insurance, 1');

    expect(screen.getByText('Policy')).toBeOnTheScreen();
    expect(screen.queryByText('Signed lease')).toBeNull();
  });
});

test('launch sweeps up the file of a save that was killed', async () => {
  givenDocument(db, files);
  void leavingNoStrayFiles(db, files, () => new Promise(() => {}));
  files.write(files.documentUri('attachments/stray.jpg'), new Uint8Array(1));

  await launchPro({ db, files });

  expect([...files.contents.keys()]).toEqual(['memory://documents/attachments/lease.pdf']);
});

test('launch clears what was exported last time', async () => {
  files.write(files.cacheUri('exports/report.csv'), new Uint8Array(1));
  await launchPro({ db, files });
  expect(files.contents.size).toBe(0);
});
