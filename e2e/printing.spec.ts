import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import { extractText } from 'unpdf';

import { createPace } from '@/lib/files/pace';
import { createFormats } from '@/lib/i18n/formats';
import { toHtml } from '@/lib/reports/html';
import { toTable } from '@/lib/reports/report';
import { US } from '@/test/support/regions';

import { test } from './landlord';

const AWKWARD_NAMES = [
  'Ava Sample',
  'Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh Sample the Third of Sampleton',
  'W'.repeat(74),
  '見本'.repeat(37),
  'مستأجر نموذجي من المدينة النموذجية',
  'ОБРАЗЦОВЫЙ ЖИЛЕЦ ШИРОКОЙ ФАМИЛИИ',
  '<b>Sample</b> & Co',
];

function rentRoll(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    unit: `U${1000 + index}`,
    name: AWKWARD_NAMES[index % AWKWARD_NAMES.length],
  }));
  const amount = (name) => ({ name, kind: 'amount', cell: () => 12_345_678_90, hasTotal: true });
  const report = {
    title: 'Rent roll',
    subject: 'All properties',
    range: { from: '2027-01-01', to: '2027-12-31' },
    ...toTable(rows, [
      { name: 'month', kind: 'month', cell: () => '2027-09' },
      { name: 'property', cell: (row) => row.unit },
      { name: 'tenant', cell: (row) => row.name },
      { name: 'dueDate', kind: 'day', cell: () => '2027-09-28' },
      ...['due', 'paid', 'balance'].map(amount),
      { name: 'status', cell: () => 'Pending' },
    ]),
  };
  return toHtml(report, createFormats(US, 'USD'), createPace());
}

const pagesOf = async (pdf) => (await extractText(new Uint8Array(pdf))).text;

for (const format of ['Letter', 'A4']) {
  test(`a 120-row rent roll on ${format} has each row once and a footer on each page`, async ({
    page,
  }, { outputDir }) => {
    await page.setContent(await rentRoll(120));

    const pages = await pagesOf(await page.pdf({ format, path: `${outputDir}/rent-roll.pdf` }));

    expect(pages.join().match(/U\d{4}/g)).toEqual(
      Array.from({ length: 120 }, (_, index) => `U${1000 + index}`),
    );
    for (const [index, text] of pages.entries()) {
      expect(text).toContain('Due date');
      expect(text).toContain(`Jan 1, 2027 – Dec 31, 2027 Page ${index + 1} of ${pages.length}`);
    }
  });
}

test('no name, amount or row is cut off on the narrowest page that a phone prints', async ({
  page,
}) => {
  await page.setViewportSize({ width: 743, height: 990 });
  await page.setContent(await rentRoll(120));

  // Half a line is allowed for letters that reach past their line's height.
  const cutOff = await page
    .locator('td div, th, main')
    .evaluateAll((boxes) =>
      boxes
        .filter(
          (box) => box.scrollHeight > box.clientHeight + 6 || box.scrollWidth > box.clientWidth,
        )
        .map((box) => box.textContent),
    );

  expect(cutOff).toEqual([]);
});

test('a report exported from the preview downloads as a real PDF', async ({ page, landlord }) => {
  await landlord.launch('2027-03-10');
  await landlord.chooseInDevMenu('Load sample portfolio');
  await landlord.openTab('Reports');
  await landlord.tap('Preview');

  const download = page.waitForEvent('download');
  await landlord.tap('Export PDF');

  const [text] = await pagesOf(await readFile(await (await download).path()));
  expect(text).toMatch(/Ava Sample.*Total \$6,200\.00.*Page 1 of 1/s);
});
