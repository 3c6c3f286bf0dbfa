import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';

import { useFormats } from '@/lib/hooks/use-formats';
import { usePalette, useScheme } from '@/lib/hooks/use-palette';
import { type Day, toDate, toDay } from '@/lib/rules/calendar';
import type { DateInputProps } from '@/lib/services/date-input';
import { closeOverlay, openOverlay } from '@/lib/stores/overlay';
import { useToday } from '@/lib/stores/today';

import { Button } from '../button';
import { ClearButton, SelectButton } from '../input';
import { Sheet } from '../sheet';

// Hermes keeps its time zone until restart. At noon it and the picker still agree on the day.
const noonOf = (day: Day) => toDate(`${day}T12:00`);

export function SystemDateInput({ label, value, invalid, clearable, onChange }: DateInputProps) {
  const { t } = useTranslation();
  const { dates } = useFormats();
  const today = useToday();

  function openPicker() {
    const day = value || today;
    if (Platform.OS === 'android') {
      Keyboard.dismiss();
      DateTimePickerAndroid.open({
        value: noonOf(day),
        onValueChange: (_, date) => onChange(toDay(date)),
      });
    } else {
      openOverlay(<CalendarSheet title={label} initialDay={day} onDone={onChange} />);
    }
  }

  return (
    <SelectButton
      label={label}
      icon="calendar-outline"
      text={value ? dates.day(value) : undefined}
      placeholder={t('common.chooseDate')}
      invalid={invalid}
      trailing={
        clearable && value !== '' && <ClearButton label={label} onPress={() => onChange('')} />
      }
      onPress={openPicker}
    />
  );
}

type CalendarProps = { title: string; initialDay: Day; onDone: (day: Day) => void };

/** iOS reports turning to another year as a choice, and a tap on the day shown as none: so, Done. */
function CalendarSheet({ title, initialDay, onDone }: CalendarProps) {
  const { t } = useTranslation();
  const [day, setDay] = useState(initialDay);
  return (
    <Sheet title={title}>
      <View className="-mx-4 items-center">
        <DateTimePicker
          display="inline"
          value={noonOf(day)}
          onValueChange={(_, date) => setDay(toDay(date))}
          themeVariant={useScheme()}
          accentColor={usePalette()['accent-text']}
        />
      </View>
      <Button
        label={t('common.done')}
        onPress={() => {
          closeOverlay();
          onDone(day);
        }}
      />
    </Sheet>
  );
}
