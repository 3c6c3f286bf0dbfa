import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppearanceSettings } from '@/components/settings/appearance-settings';
import { BooksSettings } from '@/components/settings/books-settings';
import { DataSettings } from '@/components/settings/data-settings';
import { SubscriptionSettings } from '@/components/settings/subscription-settings';
import { Columns } from '@/components/ui/columns';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Screen } from '@/components/ui/screen';

export default function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen wide title={t('settings.title')}>
      <Columns
        first={
          <>
            <BooksSettings />
            <AppearanceSettings />
            <SubscriptionSettings />
          </>
        }
        second={
          <>
            <DataSettings />
            <MenuGroup title={t('settings.groups.about')}>
              <MenuRow
                icon="information-circle"
                tone="muted"
                title={t('articles.about.title')}
                onPress={() => router.push('/settings/about')}
              />
              <MenuRow
                icon="shield-checkmark"
                tone="muted"
                title={t('articles.privacy.title')}
                onPress={() => router.push('/settings/privacy')}
              />
              <MenuRow
                icon="document-text"
                tone="muted"
                title={t('articles.terms.title')}
                onPress={() => router.push('/settings/terms')}
              />
            </MenuGroup>
          </>
        }
      />
    </Screen>
  );
}
