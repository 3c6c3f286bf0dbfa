import { useLocalSearchParams } from 'expo-router';

import { NoteForm } from '@/components/notes/note-form';
import { NotFound } from '@/components/ui/not-found';
import { useNoteDetails } from '@/lib/hooks/use-notes';

export default function EditNoteScreen() {
  const note = useNoteDetails(useLocalSearchParams<{ id: string }>().id);
  return note ? <NoteForm tenant={{ id: note.tenantId }} note={note} /> : <NotFound />;
}
