import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ChipsField } from '@/components/ui/form/choice-fields';
import { DateField } from '@/components/ui/form/date-field';
import { FormScreen } from '@/components/ui/form/form-screen';
import { TextField } from '@/components/ui/form/text-field';
import type { CommunicationNote } from '@/lib/db/communication-notes';
import { useDeleteNote, useSaveNote } from '@/lib/hooks/use-notes';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { dayOf, toDate, withTimeOf } from '@/lib/rules/calendar';
import { useToday } from '@/lib/stores/today';
import { CHANNELS, noteSchema } from '@/lib/validations/note';

import { CHANNEL_ICONS } from './communication-log';

export function NoteForm({
  tenant,
  note,
}: {
  tenant: { id: string; fullName?: string };
  note?: CommunicationNote;
}) {
  const { t } = useTranslation();
  const today = useToday();
  const saveNote = useSaveNote();
  const deleteNote = useDeleteNote();
  const form = useZodForm(noteSchema, {
    day: note ? dayOf(note.date) : today,
    channel: note?.channel ?? 'call',
    summary: note?.summary ?? '',
  });

  return (
    <FormScreen
      title={t(note ? 'notes.edit' : 'notes.add')}
      subtitle={tenant.fullName}
      form={form}
      save={({ day, ...values }) =>
        saveNote.runAsync({
          ...values,
          id: note?.id,
          tenantId: tenant.id,
          date: withTimeOf(day, note ? toDate(note.date) : new Date()),
        })
      }
      deletion={
        note && {
          label: t('notes.delete'),
          title: t('notes.deleteTitle'),
          message: t('notes.deleteMessage'),
          run: () => deleteNote.runAsync(note.id),
        }
      }
    >
      <Card className="gap-4 p-4">
        <TextField
          name="summary"
          label={t('notes.summary')}
          kind="paragraph"
          required
          autoFocus={!note}
        />
        <ChipsField
          name="channel"
          label={t('notes.channel')}
          options={CHANNELS.map((value) => ({
            value,
            label: t(`notes.channels.${value}`),
            icon: CHANNEL_ICONS[value],
          }))}
        />
        <DateField name="day" label={t('notes.date')} required />
      </Card>
    </FormScreen>
  );
}
