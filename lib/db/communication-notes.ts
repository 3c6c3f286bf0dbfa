import { desc, eq } from 'drizzle-orm';

import { countRows, type Database, saveRow } from './database';
import { communicationNotes as notes } from './schema';

export type CommunicationNote = typeof notes.$inferSelect;

/** Newest first. */
export function listNotes(db: Database, { tenantId, limit }: { tenantId: string; limit: number }) {
  const where = eq(notes.tenantId, tenantId);
  return {
    count: countRows(db, notes, where),
    rows: db.select().from(notes).where(where).orderBy(desc(notes.date)).limit(limit).all(),
  };
}

export const getNote = (db: Database, id: string) =>
  db.select().from(notes).where(eq(notes.id, id)).get() ?? null;

export const saveNote = (db: Database, input: typeof notes.$inferInsert) =>
  saveRow(db, notes, input);

export function deleteNote(db: Database, id: string) {
  db.delete(notes).where(eq(notes.id, id)).run();
}
