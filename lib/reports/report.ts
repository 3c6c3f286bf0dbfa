import { t } from '@/lib/i18n';
import type { en } from '@/lib/i18n/en';
import type { Formats } from '@/lib/i18n/formats';
import type { DayRange } from '@/lib/rules/calendar';
import { type MinorUnits, sumOf } from '@/lib/rules/money';

/** Days and months are ISO text and amounts are minor units, until a renderer formats them. */
export type Cell = string | number | null;

export type Column = { heading: string; kind: 'text' | 'day' | 'month' | 'amount' | 'count' };

/** `isTotal` marks a row that sums others. */
export type ReportRow = { cells: Cell[]; isTotal?: boolean };

/** What the preview, the CSV and the PDF all render. */
export type Report = {
  title: string;
  /** Whose figures these are: a property, a tenant or the portfolio. */
  subject: string;
  range: DayRange;
  columns: Column[];
  rows: ReportRow[];
  /** Left out of a CSV, where it would be summed again. */
  totals?: ReportRow;
};

export type ColumnSource<Source> = {
  name: keyof typeof en.reports.columns;
  kind?: Column['kind'];
  cell: (source: Source) => Cell;
  hasTotal?: boolean;
  /** In place of a sum, for a running balance. */
  closing?: MinorUnits;
};

export function toTable<Source>(
  sources: Source[],
  columns: ColumnSource<Source>[],
  isTotal?: (source: Source) => boolean,
) {
  const totalOf = ({ cell, hasTotal, closing }: ColumnSource<Source>) =>
    hasTotal ? sumOf(sources, (source) => Number(cell(source))) : (closing ?? null);

  return {
    columns: columns.map(({ name, kind = 'text' }) => ({
      heading: t(`reports.columns.${name}`),
      kind,
    })),
    rows: sources.map((source) => ({
      cells: columns.map(({ cell }) => cell(source)),
      isTotal: isTotal?.(source),
    })),
    totals: columns.some(({ hasTotal }) => hasTotal)
      ? { cells: columns.map(totalOf), isTotal: true }
      : undefined,
  };
}

export const isNumeric = ({ kind }: Column) => kind === 'amount' || kind === 'count';

/** A row as people read it, on screen and on paper. */
export function formatRow(
  { cells, isTotal = false }: ReportRow,
  columns: Column[],
  { money, dates }: Formats,
) {
  const texts = columns.map(({ kind }, index) => {
    const cell = cells[index] ?? null;
    if (cell === null) return isTotal && index === 0 ? t('reports.total') : '';
    if (kind === 'amount') return money.format(Number(cell));
    if (kind === 'month') return dates.shortMonth(String(cell));
    return kind === 'day' ? dates.day(String(cell)) : String(cell);
  });
  return { texts, isBold: isTotal };
}

export type FormattedRow = ReturnType<typeof formatRow>;
