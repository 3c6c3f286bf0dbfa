import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowsCard } from '@/components/ui/card';
import { Numerals } from '@/components/ui/text';
import { useFormats } from '@/lib/hooks/use-formats';
import { useRowLimit } from '@/lib/hooks/use-row-limit';
import { naturalWidths } from '@/lib/reports/layout';
import { formatRow, isNumeric, type Report } from '@/lib/reports/report';

/** Inter at 12 points, which runs wider than the fonts of a printed page. */
const POINTS_PER_EM = 13;
const CELL_PADDING = 16;
/** Narrower than on paper, so that more columns are in view on a phone. */
const WIDEST_TEXT = 8.5;

export function ReportTable({ report: { columns, rows } }: { report: Report }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { fontScale } = useWindowDimensions();
  const rowLimit = useRowLimit(40);
  const shown = rows.slice(0, rowLimit.limit).map((row) => formatRow(row, columns, formats));
  const widths = naturalWidths(columns, shown, WIDEST_TEXT).map(
    (ems) => ems * POINTS_PER_EM * fontScale + CELL_PADDING,
  );
  const headings = columns.map(({ heading }) => heading);

  const cells = (texts: string[], isStrong: boolean) =>
    columns.map((column, index) => (
      <View key={column.heading} className="grow px-2 py-2.5" style={{ width: widths[index] }}>
        <Numerals
          variant={isStrong ? 'badge' : 'caption'}
          className={clsx(isNumeric(column) && 'text-right')}
        >
          {texts[index]}
        </Numerals>
      </View>
    ));

  return (
    <RowsCard>
      <ScrollView role="table" horizontal contentContainerClassName="grow" persistentScrollbar>
        <View className="grow">
          <View aria-hidden className="flex-row bg-accent-tint px-1">
            {cells(headings, true)}
          </View>
          {shown.map(({ texts, isTotal }, index) => (
            <View
              key={index}
              accessible
              aria-label={describeRow(headings, texts)}
              className={clsx('flex-row border-t border-outline px-1', isTotal && 'bg-muted-tint')}
            >
              {cells(texts, isTotal)}
            </View>
          ))}
        </View>
      </ScrollView>
      {rows.length > rowLimit.limit && (
        <Button label={t('common.showMore')} look="quiet" small onPress={rowLimit.showMore} />
      )}
    </RowsCard>
  );
}

const describeRow = (headings: string[], texts: string[]) =>
  headings
    .flatMap((heading, index) => (texts[index] ? `${heading}: ${texts[index]}` : []))
    .join(', ');
