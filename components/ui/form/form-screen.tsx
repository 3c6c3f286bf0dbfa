import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, IconButton } from '../button';
import { askToConfirm, askToDelete } from '../dialog';
import { goBack } from '../navigation';
import { ScreenHeader } from '../screen-header';
import { DiscardGuard } from './discard-guard';
import { FormPage } from './form-page';

type Props<Fields extends FieldValues, Saved, Result> = PropsWithChildren<{
  title: string;
  subtitle?: string;
  form: UseFormReturn<Fields, unknown, Saved>;
  /** A write's `runAsync`, which shows its own failure. */
  save: (values: Saved) => Promise<Result>;
  /** Icon buttons for the header, beside the delete button. */
  actions?: ReactNode;
  /** What the landlord must agree to before these values are saved, if anything. */
  warningOf?: (values: Saved) => string | null;
  /** Leaves the form. By default it goes back. */
  onSaved?: (result: Result, values: Saved) => void;
  deletion?: { label: string; title: string; message: string; run: () => Promise<unknown> };
}>;

export function FormScreen<Fields extends FieldValues, Saved, Result>({
  form,
  save,
  actions,
  warningOf,
  onSaved = goBack,
  deletion,
  children,
  ...header
}: Props<Fields, Saved, Result>) {
  const { t } = useTranslation();
  // Stays set after a success, so that a second tap during the closing animation writes nothing.
  const isLeaving = useRef(false);

  function writeOnce<Value>(write: () => Promise<Value>, leave: (value: Value) => void) {
    if (isLeaving.current) return;
    isLeaving.current = true;
    Keyboard.dismiss();
    return write().then(leave, () => {
      isLeaving.current = false;
    });
  }

  function saveIfAgreed(values: Saved) {
    const saveNow = () =>
      writeOnce(
        () => save(values),
        (result) => onSaved(result, values),
      );
    const message = warningOf?.(values);
    if (!message) return saveNow();
    askToConfirm({
      title: t('common.warningTitle'),
      message,
      confirm: { label: t('common.saveAnyway'), onPress: () => void saveNow() },
    });
  }

  const submit = () => void form.handleSubmit(saveIfAgreed)();

  const deleteButton = deletion && (
    <IconButton
      label={deletion.label}
      icon="trash-outline"
      onPress={() =>
        askToDelete({
          title: deletion.title,
          message: deletion.message,
          onDelete: () => void writeOnce(deletion.run, goBack),
        })
      }
    />
  );

  return (
    <FormProvider {...form}>
      <DiscardGuard isLeaving={isLeaving} />
      <FormPage footer={<SaveButton label={t('common.save')} onPress={submit} />}>
        <ScreenHeader
          {...header}
          actions={
            <>
              {deleteButton}
              {actions}
            </>
          }
        />
        {children}
      </FormPage>
    </FormProvider>
  );
}

/** Watches the form by itself, so that typing re-renders this button and not the screen. */
function SaveButton(action: { label: string; onPress: () => void }) {
  const { isValid, isSubmitting } = useFormState();
  return <Button {...action} disabled={!isValid} busy={isSubmitting} />;
}
