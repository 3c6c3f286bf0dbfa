import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';
import { openTab } from './navigation';
import { Screen } from './screen';

export function NotFound() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="help-circle-outline"
        title={t('shell.notFoundTitle')}
        message={t('shell.notFoundMessage')}
        action={{ label: t('shell.goToDashboard'), onPress: () => openTab('/') }}
      />
    </Screen>
  );
}
