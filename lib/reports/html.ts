import escapeHtml from 'escape-html';

import { mapAtPace, type Pace } from '@/lib/files/pace';
import type { Formats } from '@/lib/i18n/formats';
import { Refusal } from '@/lib/rules/refusal';
import { palettes } from '@/lib/theme/colors';

import { fitColumns, paginate } from './layout';
import { BODY_HEIGHT, BODY_WIDTH, toPrintedPages } from './printed-pages';
import { type Column, formatRow, type FormattedRow, isNumeric, type Report } from './report';

/** About 140 pages. A phone's printer holds the whole document in memory. */
const MAX_PDF_ROWS = 5000;

// In pixels.
const FONT_SIZE = 9.5;
const LINE_HEIGHT = 13;
const CELL_PADDING = 7;
const ABOVE_AND_BELOW = 4;
const ROW_PADDING = 2 * ABOVE_AND_BELOW + 1;
const HEADING_HEIGHT = 2 * LINE_HEIGHT + ROW_PADDING;

const colors = palettes.light;

const TABLE_STYLES = `
  table { width: 100%; table-layout: fixed; border-spacing: 0; font-size: ${FONT_SIZE}px; line-height: ${LINE_HEIGHT}px }
  th, td { padding: ${ABOVE_AND_BELOW}px ${CELL_PADDING}px; text-align: left; vertical-align: top; border-bottom: 1px solid ${colors.outline} }
  th { background: ${colors['accent-tint']}; color: ${colors['accent-text']} }
  td div { overflow: hidden; overflow-wrap: anywhere }
  .number { text-align: right; white-space: nowrap }
  .total { font-weight: bold; background: ${colors['muted-tint']} }`;

export async function toHtml(
  { title, subject, range, columns, rows, totals }: Report,
  formats: Formats,
  pace: Pace,
) {
  if (rows.length > MAX_PDF_ROWS)
    throw new Refusal('reports.tooLongForPdf', { max: formats.number(MAX_PDF_ROWS) });

  const formatted = await mapAtPace(totals ? [...rows, totals] : rows, pace, (row) =>
    formatRow(row, columns, formats),
  );
  const widths = fitColumns(
    columns,
    formatted,
    (BODY_WIDTH - columns.length * 2 * CELL_PADDING) / FONT_SIZE,
  );
  const pages = paginate(formatted, {
    widths,
    linesPerPage: (BODY_HEIGHT - HEADING_HEIGHT) / LINE_HEIGHT,
    rowPadding: ROW_PADDING / LINE_HEIGHT,
  });

  const headings = columns.map((column, index) => headingHtml(column, widths[index] ?? 0)).join('');
  const bodies = pages.map(
    (page) =>
      `<table><tr>${headings}</tr>${page.map((row) => rowHtml(row, columns)).join('')}</table>`,
  );
  return toPrintedPages({
    title,
    subject,
    period: formats.dates.range(range),
    styles: TABLE_STYLES,
    bodies,
  });
}

const classOf = (column: Column) => (isNumeric(column) ? 'number' : '');

function headingHtml(column: Column, ems: number) {
  const percent = ((ems * FONT_SIZE + 2 * CELL_PADDING) / BODY_WIDTH) * 100;
  return `<th class="${classOf(column)}" style="width:${percent}%">${escapeHtml(column.heading)}</th>`;
}

function rowHtml({ texts, isBold, lines }: FormattedRow & { lines: number }, columns: Column[]) {
  const cells = columns.map(
    (column, index) =>
      `<td class="${classOf(column)}"><div dir="auto" style="max-height:${lines * LINE_HEIGHT}px">${escapeHtml(texts[index])}</div></td>`,
  );
  return `<tr class="${isBold ? 'total' : ''}">${cells.join('')}</tr>`;
}
