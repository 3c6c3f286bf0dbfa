import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useFormats } from '@/lib/hooks/use-formats';
import { useNoteList } from '@/lib/hooks/use-notes';
import { useRowLimit } from '@/lib/hooks/use-row-limit';
import { dayOf } from '@/lib/rules/calendar';
import { joinFacts } from '@/lib/rules/text';

export const CHANNEL_ICONS = {
  call: 'call',
  text: 'chatbubble',
  email: 'mail',
  inPerson: 'people',
  letter: 'document-text',
} as const;

export function CommunicationLog({ tenantId }: { tenantId: string }) {
  const { t } = useTranslation();
  const { dates } = useFormats();
  const rowLimit = useRowLimit(3);
  const { count, rows } = useNoteList(tenantId, rowLimit.limit);
  return (
    <Section
      title={t('notes.title')}
      count={count}
      emptyText={t('notes.none')}
      add={{ label: t('notes.add'), onPress: () => router.push(`/tenants/${tenantId}/note`) }}
      rowLimit={rowLimit}
    >
      {rows.map(({ id, date, channel, summary }) => (
        <Row
          key={id}
          leading={<IconTile icon={CHANNEL_ICONS[channel]} tone="info" />}
          title={joinFacts(t(`notes.channels.${channel}`), dates.day(dayOf(date)))}
          captions={[summary]}
          onPress={() => router.push(`/notes/${id}`)}
        />
      ))}
    </Section>
  );
}
