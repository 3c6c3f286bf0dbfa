import { NoteForm } from '@/components/notes/note-form';
import { TenantRoute } from '@/components/tenants/tenant-route';

export default function NewNoteScreen() {
  return <TenantRoute Form={NoteForm} />;
}
