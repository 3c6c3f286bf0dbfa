import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { describeError } from '@/lib/i18n/describe-error';

import { AppFrame } from './app-frame';

export function FailureScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <AppFrame>
      <Page withoutRail>
        <ScrollView contentContainerClassName="grow justify-center p-4">
          <View className="w-full max-w-readable self-center">
            <EmptyState
              icon="warning-outline"
              title={t('shell.failureTitle')}
              message={t('shell.failureMessage', { cause: describeError(error) })}
              action={{ label: t('common.retry'), onPress: () => void retry() }}
            />
          </View>
        </ScrollView>
      </Page>
    </AppFrame>
  );
}
