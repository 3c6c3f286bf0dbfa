import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from './empty-state';
import { Icon } from './icon';
import { ClearButton, Input, InputFrame } from './input';

/** A list is searchable once it has more rows than this. */
export const LONG_LIST = 6;

type Props = { placeholder: string; value: string; onChange: (text: string) => void };

export function SearchBox({ placeholder, value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <InputFrame onPage>
      <View className="pl-3">
        <Icon name="search" size={16} />
      </View>
      <Input
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && <ClearButton label={t('common.search')} onPress={() => onChange('')} />}
    </InputFrame>
  );
}

export function NoMatches() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="search" title={t('common.noMatches')} message={t('common.noMatchesHint')} />
  );
}
