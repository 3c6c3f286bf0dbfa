import { useTranslation } from 'react-i18next';

import { SelectButton } from '@/components/ui/input';
import { openPicker, type PickerOption } from '@/components/ui/picker-sheet';
import { usePropertyNames } from '@/lib/hooks/use-properties';
import { joinFacts } from '@/lib/rules/text';

/** The properties as choices, and the one a new record starts with: the one asked for, or the only. */
export function usePropertyChoice(requestedId?: string | null) {
  const { t } = useTranslation();
  const properties = usePropertyNames();
  const owned = properties.filter(({ soldOn }) => !soldOn);
  const onlyProperty = owned.length === 1 ? owned[0] : undefined;
  const options = properties.map(({ id, name, unitLabel, address1, soldOn }) => ({
    value: id,
    label: name,
    caption: joinFacts(unitLabel, address1, soldOn && t('tenancy.sold')),
  }));
  return {
    initial: properties.find(({ id }) => id === requestedId) ?? onlyProperty,
    options,
    optionsOrGeneral: [
      { value: '', label: t('expenses.general'), caption: t('expenses.generalHint') },
      ...options,
    ],
  };
}

type Props = {
  /** Undefined for all properties. */
  value: string | undefined;
  onChange: (value: string | undefined) => void;
  extraOptions?: PickerOption[];
};

/** Narrows a list to one property. */
export function PropertyFilter({ value = '', onChange, extraOptions = [] }: Props) {
  const { t } = useTranslation();
  const title = t('properties.property');
  const options = [
    { value: '', label: t('properties.all') },
    ...extraOptions,
    ...usePropertyChoice().options,
  ];
  return (
    <SelectButton
      onPage
      label={title}
      icon="business-outline"
      text={options.find((option) => option.value === value)?.label}
      placeholder={t('common.choose')}
      onPress={() =>
        openPicker({ title, options, value, onChange: (chosen) => onChange(chosen || undefined) })
      }
    />
  );
}
