import { type Database, mustExist } from '@/lib/db/database';
import type { RangeFilter } from '@/lib/db/instalments';
import { getPropertyName } from '@/lib/db/properties';
import { mapAtPace, type Pace } from '@/lib/files/pace';
import { t } from '@/lib/i18n';
import type { Day } from '@/lib/rules/calendar';
import { splitByMonth } from '@/lib/rules/periods';

/** What every report is built with. */
export type ReportContext = { db: Database; today: Day; pace: Pace };

const subjectOf = (db: Database, propertyId: string | undefined) =>
  propertyId ? mustExist(getPropertyName(db, propertyId)) : t('properties.all');

export const scopeOf = (db: Database, { from, to, propertyId }: RangeFilter) => ({
  subject: subjectOf(db, propertyId),
  range: { from, to },
});

/** Reads a month at a time, so that a report over many years does not freeze the screen. */
export async function readByMonth<Row>(
  filter: RangeFilter,
  pace: Pace,
  read: (month: RangeFilter) => Row[],
) {
  const months = await mapAtPace(splitByMonth(filter), pace, (range) =>
    read({ ...filter, ...range }),
  );
  return months.flat();
}
