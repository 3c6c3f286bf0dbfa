import Papa from 'papaparse';

import { mapAtPace, type Pace } from '@/lib/files/pace';
import { inChunks } from '@/lib/rules/lists';
import { type AmountNotation, toPlainAmount } from '@/lib/rules/money';

import type { Cell, Column, Report } from './report';

const ROWS_PER_CHUNK = 500;

// Papa's own formula escaping would also turn negative amounts into text.
const STARTS_A_FORMULA = /^\s*[=+\-@＝＋－＠]/;

/** The file's text, in chunks. Where a comma is the decimal mark, spreadsheets expect semicolons. */
export async function toCsv({ columns, rows }: Report, notation: AmountNotation, pace: Pace) {
  const delimiter = notation.decimalMark === ',' ? ';' : ',';
  // Text is quoted for either delimiter, so that a spreadsheet from another region cannot split it.
  const quotes = (field: string, index: number) =>
    columns[index]?.kind === 'text' && /[,;\t]/.test(field);
  const toLines = (fields: string[][]) => `${Papa.unparse(fields, { delimiter, quotes })}\r\n`;

  function toField({ kind }: Column, cell: Cell = null) {
    if (cell === null) return '';
    if (kind === 'amount') return toPlainAmount(Number(cell), notation);
    return STARTS_A_FORMULA.test(String(cell)) ? `'${cell}` : String(cell);
  }

  const body = await mapAtPace(inChunks(rows, ROWS_PER_CHUNK), pace, (chunk) =>
    toLines(
      chunk.map(({ cells }) => columns.map((column, index) => toField(column, cells[index]))),
    ),
  );
  return [Papa.BYTE_ORDER_MARK + toLines([columns.map(({ heading }) => heading)]), ...body];
}
