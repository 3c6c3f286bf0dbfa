import { createMemoryFiles } from '@/dev/memory-files';
import { createPace } from '@/lib/files/pace';
import { createFormats } from '@/lib/i18n/formats';
import { GERMANY, US } from '@/test/support/regions';

import { toCsv } from './csv';
import { exportCsv } from './export';
import { toHtml } from './html';
import { paperFor } from './printed-pages';

const reportOf = (rows, subject = 'All properties') => ({
  title: 'Expenses',
  subject,
  range: { from: '2027-01-01', to: '2027-01-31' },
  columns: [
    { heading: 'Vendor', kind: 'text' },
    { heading: 'Amount', kind: 'amount' },
  ],
  rows: rows.map((cells) => ({ cells })),
});

const csv = async (rows, region = US, currency = region.currency) =>
  (await toCsv(reportOf(rows), createFormats(region, currency).money, createPace())).join('');

const html = (report, currency = 'USD') =>
  toHtml(report, createFormats(US, currency), createPace());

test('a CSV has a byte-order mark, one header, and plain amounts', async () => {
  expect(await csv([['Roofer', 1200_50]])).toBe('\ufeffVendor,Amount\r\nRoofer,1200.50\r\n');
});

test('a region with decimal commas gets semicolons', async () => {
  expect(await csv([['Roofer', 1200_50]], GERMANY)).toBe(
    '\ufeffVendor;Amount\r\nRoofer;1200,50\r\n',
  );
});

test('accents, commas and quotes in a vendor survive', async () => {
  expect(await csv([['Müller & Söhne, "Bad"', 1]])).toContain('"Müller & Söhne, ""Bad""",0.01');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
  '%p stays text, while a negative amount stays a number',
  async (vendor) => {
    expect(await csv([[vendor, -5_00]])).toContain(`\n'${vendor},-5.00\r`);
  },
);

test("another region's spreadsheet cannot split text into a formula", async () => {
  expect(await csv([['a;=1+1', 1]])).toContain('"a;=1+1"');
});

test('won have no decimals in a CSV or a PDF', async () => {
  expect(await csv([['Roofer', 500000]], US, 'KRW')).toContain('Roofer,500000\r');
  expect(await html(reportOf([['Roofer', 500000]]), 'KRW')).toContain('₩500,000<');
});

test('markup in a name stays text in a PDF', async () => {
  const printed = await html(reportOf([['<img src=x>', 1]], '<script>'));
  expect(printed).toContain('&lt;img src=x&gt;');
  expect(printed).not.toMatch(/<img|<script/);
});

test('rows that wrap take more pages', async () => {
  expect(await html(reportOf(Array(30).fill(['Roofer', 1])))).toContain('Page 1 of 1');
  expect(await html(reportOf(Array(30).fill(['屋'.repeat(80), 1])))).toContain('Page 2 of 2');
});

test('a PDF past the row limit is refused', async () => {
  await expect(html(reportOf(Array(5001).fill(['Roofer', 1])))).rejects.toThrow(
    'reports.tooLongForPdf',
  );
});

test('paper is Letter in the United States and A4 in Germany', () => {
  expect([paperFor('US'), paperFor('DE')]).toEqual([
    { width: 612, height: 792 },
    { width: 595, height: 842 },
  ]);
});

test("a property's name cannot steer the file out of its folder", async () => {
  const tools = {
    files: createMemoryFiles(),
    formats: createFormats(US, 'USD'),
    pace: createPace(),
  };

  const { uri } = await exportCsv(reportOf([], '../Öl: 50%/#2?'), tools);

  expect(uri).toBe('memory://cache/exports/Doorbook-Expenses-Öl-50-2-2027-01-01-to-2027-01-31.csv');
});
