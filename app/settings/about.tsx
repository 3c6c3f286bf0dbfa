import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { Article } from '@/components/settings/article';

export default function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Article
      name="about"
      subtitle={t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
    />
  );
}
