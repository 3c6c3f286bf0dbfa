import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHaptic } from '@/lib/hooks/use-haptic';
import { joinFacts, matchesSearch } from '@/lib/rules/text';
import { closeOverlay, openOverlay } from '@/lib/stores/overlay';

import { Icon } from './icon';
import { PAGE_MARGIN } from './page';
import { NoMatches, SearchBox } from './search-box';
import { Sheet, SheetFrame, SheetHeader } from './sheet';
import { Tappable } from './tappable';
import { Text } from './text';

const MOST_WITHOUT_SEARCH = 12;

export type PickerOption = {
  value: string;
  label: string;
  caption?: string;
  /** Searched but not shown. */
  keywords?: string;
};

export type PickerProps = {
  title: string;
  options: PickerOption[];
  value: string;
  onChange: (value: string) => void;
};

/** One choice among many, with a search once the list is long. */
export function openPicker(props: PickerProps) {
  openOverlay(
    props.options.length > MOST_WITHOUT_SEARCH ? (
      <SearchablePicker {...props} />
    ) : (
      <Sheet title={props.title}>
        <View>
          {props.options.map((option) => (
            <OptionRow key={option.value} option={option} picker={props} />
          ))}
        </View>
      </Sheet>
    ),
  );
}

function SearchablePicker(picker: PickerProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const [search, setSearch] = useState('');
  const matches = picker.options.filter(({ label, caption, keywords }) =>
    matchesSearch(joinFacts(label, caption, keywords), search),
  );
  const isChosen = (option: PickerOption) => option.value === picker.value;

  return (
    <SheetFrame tall>
      <SheetHeader title={picker.title} />
      <View className="px-4">
        <SearchBox placeholder={t('common.search')} value={search} onChange={setSearch} />
      </View>
      <BottomSheetFlatList<PickerOption>
        data={[...matches.filter(isChosen), ...matches.filter((option) => !isChosen(option))]}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => <OptionRow option={item} picker={picker} />}
        ListEmptyComponent={NoMatches}
        contentContainerStyle={{
          padding: PAGE_MARGIN,
          paddingBottom: Math.max(bottom, keyboardHeight) + PAGE_MARGIN,
        }}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </SheetFrame>
  );
}

function OptionRow({ option, picker }: { option: PickerOption; picker: PickerProps }) {
  const haptic = useHaptic();
  const isChosen = option.value === picker.value;
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      onPress={() => {
        haptic('selection');
        closeOverlay();
        picker.onChange(option.value);
      }}
      className={clsx(
        'min-h-12 flex-row items-center gap-3 rounded-field px-3 py-2',
        isChosen && 'bg-accent-tint',
      )}
    >
      <View className="flex-1 gap-0.5">
        <Text variant="heading" tone={isChosen ? 'accent' : 'ink'}>
          {option.label}
        </Text>
        {option.caption !== undefined && (
          <Text variant="caption" tone={isChosen ? 'accent' : 'muted'}>
            {option.caption}
          </Text>
        )}
      </View>
      {isChosen && <Icon name="checkmark" color="accent-text" />}
    </Tappable>
  );
}
