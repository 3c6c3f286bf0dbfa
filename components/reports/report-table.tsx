import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowsCard } from '@/components/ui/card';
import { PAGE_MARGIN } from '@/components/ui/page';
import { Numerals, Text } from '@/components/ui/text';
import { useFormats } from '@/lib/hooks/use-formats';
import { useRowLimit } from '@/lib/hooks/use-row-limit';
import { naturalWidths } from '@/lib/reports/layout';
import {
  type Column,
  formatRow,
  type FormattedRow,
  isNumeric,
  type Report,
} from '@/lib/reports/report';
import { sumOf } from '@/lib/rules/money';
import { joinFacts } from '@/lib/rules/text';

/** Inter at 12 points, which runs wider than the fonts of a printed page. */
const POINTS_PER_EM = 13;
const CELL_PADDING = 16;
const WIDEST_TEXT_EMS = 7;

/** In columns where they fit the window, and otherwise as a block of labelled cells for each row. */
export function ReportTable({ report: { columns, rows } }: { report: Report }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const window = useWindowDimensions();
  const rowLimit = useRowLimit(30);
  const shown = rows.slice(0, rowLimit.limit).map((row) => formatRow(row, columns, formats));
  const widths = naturalWidths(columns, shown, WIDEST_TEXT_EMS).map(
    (ems) => ems * POINTS_PER_EM * window.fontScale + CELL_PADDING,
  );
  const fits = sumOf(widths, (width) => width) <= window.width - 2 * PAGE_MARGIN;

  return (
    <RowsCard>
      {fits && (
        <View aria-hidden className="bg-accent-tint">
          <CellsInColumns
            columns={columns}
            widths={widths}
            row={{ texts: columns.map(({ heading }) => heading), isBold: true }}
          />
        </View>
      )}
      {shown.map((row, index) => (
        <View
          key={index}
          accessible
          aria-label={describeRow({ columns, row })}
          className={clsx(row.isBold && 'bg-muted-tint')}
        >
          {fits ? (
            <CellsInColumns columns={columns} widths={widths} row={row} />
          ) : (
            <LabelledCells columns={columns} row={row} />
          )}
        </View>
      ))}
      {rows.length > rowLimit.limit && (
        <Button label={t('common.showMore')} look="quiet" small onPress={rowLimit.showMore} />
      )}
    </RowsCard>
  );
}

type RowProps = { columns: Column[]; row: FormattedRow };

function CellsInColumns({ columns, widths, row }: RowProps & { widths: number[] }) {
  return (
    <View className="flex-row">
      {columns.map((column, index) => (
        <View
          key={column.heading}
          className="shrink grow px-2 py-2.5"
          style={{ width: widths[index] }}
        >
          <Numerals
            variant={row.isBold ? 'badge' : 'caption'}
            className={clsx(isNumeric(column) && 'text-right')}
          >
            {row.texts[index]}
          </Numerals>
        </View>
      ))}
    </View>
  );
}

/** Its words, then its dates, then its figures under their headings. */
function LabelledCells(props: RowProps) {
  const cells = filledCells(props);
  const words = cells.filter(({ kind }) => kind === 'text').map(({ text }) => text);
  const dates = cells.filter(({ kind }) => kind === 'day' || kind === 'month').map(withHeading);
  return (
    <View className="gap-0.5 px-3.5 py-3">
      <Text variant="label">{joinFacts(...words)}</Text>
      {dates.length > 0 && (
        <Text variant="caption" tone="muted">
          {joinFacts(...dates)}
        </Text>
      )}
      <View className="mt-1.5 flex-row flex-wrap gap-y-2">
        {cells.filter(isNumeric).map(({ heading, text }) => (
          <View key={heading} className="min-w-[33%] max-w-full pr-2">
            <Text variant="caption" tone="muted">
              {heading}
            </Text>
            <Numerals variant="label">{text}</Numerals>
          </View>
        ))}
      </View>
    </View>
  );
}

const filledCells = ({ columns, row }: RowProps) =>
  columns
    .map((column, index) => ({ ...column, text: row.texts[index] }))
    .filter(({ text }) => text);

const withHeading = ({ heading, text }: { heading: string; text?: string }) =>
  `${heading}: ${text}`;

const describeRow = (props: RowProps) => filledCells(props).map(withHeading).join(', ');
