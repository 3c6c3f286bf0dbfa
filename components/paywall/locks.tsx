import { router } from 'expo-router';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { Action } from '@/components/ui/button';
import { Field } from '@/components/ui/form/field';
import { SelectButton } from '@/components/ui/input';
import { Notice } from '@/components/ui/notice';
import { useCanUsePro } from '@/lib/stores/entitlement';

import { Paywall } from './paywall';

const openPaywall = () => router.push('/paywall');

/** For a computed view, which locks the moment that Pro ends. */
export function ProView({ children }: PropsWithChildren) {
  return useCanUsePro() ? children : <Paywall />;
}

export function ProForm({ children }: PropsWithChildren) {
  return <FormGate isAllowed={useCanUsePro()}>{children}</FormGate>;
}

/** Once open a form stays open, so that nothing typed is lost behind a Paywall. */
export function FormGate({ isAllowed, children }: PropsWithChildren<{ isAllowed: boolean }>) {
  const [isOpen, setIsOpen] = useState(isAllowed);
  if (isAllowed && !isOpen) setIsOpen(true);
  return isOpen ? children : <Paywall />;
}

/** A Pro field in a Free form. Locked, it shows what is saved in it and opens the Paywall. */
export function ProField({
  label,
  savedText,
  children,
}: PropsWithChildren<{ label: string; savedText?: string }>) {
  const { t } = useTranslation();
  if (useCanUsePro()) return children;
  return (
    <Field label={label}>
      <SelectButton
        label={label}
        icon="lock-closed"
        text={savedText}
        placeholder={t('paywall.locked')}
        onPress={openPaywall}
      />
    </Field>
  );
}

/** Marks the way to a Pro screen, on Free. */
export function ProBadge() {
  const { t } = useTranslation();
  return useCanUsePro() ? null : (
    <Badge label={t('paywall.pro')} icon="lock-closed" tone="accent" />
  );
}

/** On Free the action shows a lock. The route that it opens shows the Paywall. */
export function useProAction(action: Required<Action>): Required<Action> {
  return useCanUsePro() ? action : { ...action, icon: 'lock-closed' };
}

export function ReadOnlyNotice() {
  const { t } = useTranslation();
  if (useCanUsePro()) return null;
  return (
    <Notice
      icon="lock-closed"
      tone="accent"
      message={t('paywall.readOnly')}
      actions={[{ label: t('paywall.seePlans'), onPress: openPaywall }]}
    />
  );
}
