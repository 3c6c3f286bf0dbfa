import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chips } from '@/components/ui/chips';
import { MenuGroup } from '@/components/ui/menu';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { usePreferences } from '@/lib/stores/preferences';
import { APPEARANCES } from '@/lib/validations/preferences';

const ICONS = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
} as const;

export function AppearanceSettings() {
  const { t } = useTranslation();
  const preferences = usePreferences();
  return (
    <MenuGroup title={t('settings.groups.appearance')}>
      <View className="gap-3 p-3.5">
        <Text variant="heading">{t('settings.theme')}</Text>
        <Chips
          label={t('settings.theme')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
            icon: ICONS[value],
          }))}
          value={preferences.appearance}
          onChange={(appearance) => usePreferences.setState({ appearance })}
        />
      </View>
      <View className="px-3.5 py-2">
        <SwitchRow
          label={t('settings.haptics')}
          caption={t('settings.hapticsCaption')}
          value={preferences.hapticsOn}
          onChange={(hapticsOn) => usePreferences.setState({ hapticsOn })}
        />
      </View>
    </MenuGroup>
  );
}
