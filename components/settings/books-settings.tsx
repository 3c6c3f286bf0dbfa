import { useTranslation } from 'react-i18next';

import { askToConfirm } from '@/components/ui/dialog';
import type { IconName } from '@/components/ui/icon';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { openPicker, type PickerProps } from '@/components/ui/picker-sheet';
import { useFormats } from '@/lib/hooks/use-formats';
import {
  useChangeCurrency,
  useSetTaxYearStart,
  useTaxYearStartMonth,
} from '@/lib/hooks/use-settings';
import { createMoneyFormat, type MoneyFormat } from '@/lib/i18n/money-format';
import { useServices } from '@/lib/services/services';

import { CURRENCY_OPTIONS, monthOptions } from './options';

const exampleIn = (money: MoneyFormat) => money.format(money.example);

export function BooksSettings() {
  const { t } = useTranslation();
  const { region } = useServices();
  const { money, dates } = useFormats();
  const changeCurrency = useChangeCurrency();
  const setTaxYearStart = useSetTaxYearStart();

  function confirmCurrency(currency: string) {
    if (currency === money.currency) return;
    askToConfirm({
      title: t('settings.changeCurrencyTitle', { currency }),
      message: t('settings.changeCurrencyMessage', {
        before: exampleIn(money),
        after: exampleIn(createMoneyFormat(region, currency)),
      }),
      confirm: { label: t('settings.changeCurrency'), onPress: () => changeCurrency.run(currency) },
    });
  }

  return (
    <MenuGroup title={t('settings.groups.books')}>
      <PickerRow
        icon="cash"
        title={t('settings.currency')}
        options={CURRENCY_OPTIONS}
        value={money.currency}
        onChange={confirmCurrency}
      />
      <PickerRow
        icon="calendar"
        title={t('settings.taxYearStart')}
        options={monthOptions(dates)}
        value={String(useTaxYearStartMonth())}
        onChange={(month) => setTaxYearStart.run(Number(month))}
      />
    </MenuGroup>
  );
}

function PickerRow({ icon, ...picker }: PickerProps & { icon: IconName }) {
  const chosen = picker.options.find((option) => option.value === picker.value);
  return (
    <MenuRow
      icon={icon}
      title={picker.title}
      caption={chosen?.label}
      onPress={() => openPicker(picker)}
    />
  );
}
