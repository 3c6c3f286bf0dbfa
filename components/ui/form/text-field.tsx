import { clsx } from 'clsx';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useFormats } from '@/lib/hooks/use-formats';

import { Input, InputFrame } from '../input';
import { Text } from '../text';
import { Field, type TypedFieldProps } from './field';

const NEXT_KEY = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} as const;

const KINDS = {
  line: { ...NEXT_KEY },
  name: { ...NEXT_KEY, autoCapitalize: 'words', autoCorrect: false },
  code: { ...NEXT_KEY, autoCapitalize: 'characters', autoCorrect: false },
  email: { ...NEXT_KEY, inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { ...NEXT_KEY, inputMode: 'tel' },
  number: { ...NEXT_KEY, inputMode: 'numeric', selectTextOnFocus: true },
  amount: { ...NEXT_KEY, inputMode: 'decimal', selectTextOnFocus: true },
  paragraph: { multiline: true, textAlignVertical: 'top' },
} satisfies Record<string, TextInputProps>;

type Props = TypedFieldProps & { kind?: keyof typeof KINDS; autoFocus?: boolean };

/** `kind` chooses the keyboard. An amount also shows the currency's sign. */
export function TextField({ name, kind = 'line', autoFocus, revalidates, ...labels }: Props) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name, rules: { deps: revalidates } });
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field {...labels} error={fieldState.error?.message}>
      <InputFrame invalid={fieldState.invalid} focused={isFocused}>
        {kind === 'amount' && (
          <Text aria-hidden tone="muted" className="-mr-1.5 pl-3">
            {money.symbol}
          </Text>
        )}
        <Input
          {...KINDS[kind]}
          ref={ref}
          aria-label={labels.label}
          accessibilityHint={labels.required ? t('common.required') : undefined}
          autoFocus={autoFocus}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          className={clsx(kind === 'paragraph' && 'min-h-20')}
        />
      </InputFrame>
    </Field>
  );
}
