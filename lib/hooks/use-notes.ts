import { deleteNote, getNote, listNotes, saveNote } from '@/lib/db/communication-notes';

import { useRead } from './use-read';
import { useWrite } from './use-write';

export const useNoteList = (tenantId: string, limit: number) =>
  useRead(['notes', tenantId, limit], (db) => listNotes(db, { tenantId, limit }));

export const useNoteDetails = (id: string) => useRead(['note', id], (db) => getNote(db, id));

export const useSaveNote = () => useWrite(saveNote);

export const useDeleteNote = () => useWrite(deleteNote);
