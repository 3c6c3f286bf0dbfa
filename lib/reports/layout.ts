import { sumOf } from '@/lib/rules/money';

import type { Column, FormattedRow } from './report';
import { countLines, textWidth } from './text-width';

/** Past this many ems a text column wraps before it takes more room from the others. */
const WIDEST_TEXT = 24;

/** What each column would like, in ems. Dates and amounts get all of it, so they are never cut. */
export const naturalWidths = (columns: Column[], rows: FormattedRow[], widestText: number) =>
  columns.map(({ heading, kind }, index) => {
    const texts = new Set([heading, ...rows.map((row) => row.texts[index] ?? '')]);
    const widest = [...texts].reduce((width, text) => Math.max(width, textWidth(text)), 0);
    return kind === 'text' ? Math.min(widest, widestText) : widest;
  });

/** Shares `available` ems among the columns. The widest text gives way first when they do not fit. */
export function fitColumns(columns: Column[], rows: FormattedRow[], available: number) {
  const totalOf = (widths: number[]) => sumOf(widths, (width) => width);
  let widths = naturalWidths(columns, rows, WIDEST_TEXT);
  for (let widest = WIDEST_TEXT; totalOf(widths) > available && widest > 1; widest -= 0.5) {
    widths = widths.map((width, index) =>
      columns[index]?.kind === 'text' ? Math.min(width, widest) : width,
    );
  }
  return widths.map((width) => (width * available) / totalOf(widths));
}

type PageSize = { widths: number[]; linesPerPage: number; rowPadding: number };

/** Fills pages with whole rows. Heights are in lines of text. */
export function paginate(rows: FormattedRow[], { widths, linesPerPage, rowPadding }: PageSize) {
  const pages: (FormattedRow & { lines: number })[][] = [];
  let room = 0;
  for (const row of rows) {
    const tallest = Math.max(
      ...widths.map((width, index) => countLines(row.texts[index] ?? '', width)),
    );
    const lines = Math.min(tallest, Math.floor(linesPerPage - rowPadding));
    if (lines + rowPadding > room) {
      pages.push([]);
      room = linesPerPage;
    }
    pages.at(-1)?.push({ ...row, lines });
    room -= lines + rowPadding;
  }
  return pages;
}
