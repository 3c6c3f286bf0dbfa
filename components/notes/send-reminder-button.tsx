import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { TenantProps } from '@/components/tenants/tenant-route';
import { openActions } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { askToConfirm } from '@/components/ui/dialog';
import { useFormats } from '@/lib/hooks/use-formats';
import { useSaveNote } from '@/lib/hooks/use-notes';
import { useOpenLink } from '@/lib/hooks/use-open-link';
import { useLateMonths } from '@/lib/hooks/use-payments';
import { withTimeOf } from '@/lib/rules/calendar';
import { emailLink, textLink } from '@/lib/rules/contact-links';
import { sumOf } from '@/lib/rules/money';
import { amountOwed } from '@/lib/rules/rent-status';
import { useToday } from '@/lib/stores/today';

/** Drafts the message in the phone's own app, where the landlord edits and sends it. */
export function SendReminderButton({
  tenant: { id, fullName, propertyName, phone, email },
}: TenantProps) {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  const today = useToday();
  const openLink = useOpenLink();
  const saveNote = useSaveNote();
  const lateMonths = useLateMonths(id);
  const words = {
    name: fullName,
    property: propertyName,
    amount: money.format(sumOf(lateMonths, amountOwed)),
    months: lateMonths.map(({ periodMonth }) => dates.month(periodMonth)).join(', '),
  };
  const draft = {
    subject: t('notes.reminder.subject', words),
    body: t('notes.reminder.body', words),
    platform: Platform.OS,
  };

  function send(channel: 'text' | 'email', link: string) {
    const log = () =>
      saveNote.run({
        tenantId: id,
        channel,
        date: withTimeOf(today, new Date()),
        summary: t('notes.reminder.summary', words),
      });
    openLink(link, () =>
      askToConfirm({
        title: t('notes.reminder.logTitle'),
        message: t('notes.reminder.logMessage'),
        confirm: { label: t('notes.reminder.log'), onPress: log },
        cancelLabel: t('common.notNow'),
      }),
    );
  }

  function chooseChannel() {
    const byText = phone !== null && {
      label: t('notes.reminder.byText'),
      icon: 'chatbubble-outline' as const,
      onPress: () => send('text', textLink(phone, draft)),
    };
    const byEmail = email !== null && {
      label: t('notes.reminder.byEmail'),
      icon: 'mail-outline' as const,
      onPress: () => send('email', emailLink(email, draft)),
    };
    const onlyChannel = byText || byEmail;

    if (byText && byEmail)
      return openActions({ title: t('notes.reminder.send'), actions: [byText, byEmail] });
    if (onlyChannel) return onlyChannel.onPress();
    askToConfirm({
      title: t('notes.reminder.noContactTitle', words),
      message: t('notes.reminder.noContactMessage'),
      confirm: { label: t('tenants.edit'), onPress: () => router.push(`/tenants/${id}/edit`) },
    });
  }

  return (
    <Button
      label={t('notes.reminder.send')}
      icon="paper-plane-outline"
      look="outline"
      small
      className="grow"
      onPress={chooseChannel}
    />
  );
}
