import type { Database } from './database';
import { type Settings, settings } from './schema';

/** Null until onboarding is done. */
export const getSettings = (db: Database): Settings | null =>
  db.select().from(settings).get() ?? null;

/** Settings that exist stay: a currency is changed only together with the amounts in it. */
export function createSettings(db: Database, input: Settings) {
  db.insert(settings)
    .values({ id: 1, ...input })
    .onConflictDoNothing()
    .run();
}

export function setTaxYearStart(db: Database, taxYearStartMonth: number) {
  db.update(settings).set({ taxYearStartMonth }).run();
}
