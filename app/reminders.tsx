import { useTranslation } from 'react-i18next';

import { ProView } from '@/components/paywall/locks';
import { openReminder } from '@/components/reminders/open-reminder';
import { PermissionBanner } from '@/components/reminders/permission-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon-tile';
import { ItemCard } from '@/components/ui/item-card';
import { ListScreen } from '@/components/ui/list-screen';
import { openTab } from '@/components/ui/navigation';
import { Row } from '@/components/ui/row';
import { useFormats } from '@/lib/hooks/use-formats';
import { useReminderPlan } from '@/lib/hooks/use-reminders';
import { describeReminder } from '@/lib/reminders/wording';

export default function RemindersScreen() {
  const { t } = useTranslation();
  const { dates } = useFormats();
  const { reminders } = useReminderPlan();
  return (
    <ProView>
      <ListScreen
        title={t('reminders.title')}
        subtitle={t('reminders.subtitle')}
        items={reminders.map((reminder) => ({
          ...reminder,
          ...describeReminder(reminder),
          id: reminder.day,
        }))}
        renderItem={({ day, body, data, leaseEnding }) => (
          <ItemCard onPress={() => openReminder(data)}>
            <Row
              leading={
                leaseEnding.length > 0 ? (
                  <IconTile icon="key" tone="warning" />
                ) : (
                  <IconTile icon="cash" />
                )
              }
              title={dates.day(day)}
              captions={[body]}
            />
          </ItemCard>
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('reminders.emptyTitle')}
            message={t('reminders.emptyMessage')}
            action={{ label: t('reminders.goToProperties'), onPress: () => openTab('/properties') }}
          />
        }
      >
        <PermissionBanner />
      </ListScreen>
    </ProView>
  );
}
