import { type PropsWithChildren, useEffect, useEffectEvent } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHaptic } from '@/lib/hooks/use-haptic';
import { t } from '@/lib/i18n';
import { closeOverlay, openOverlay } from '@/lib/stores/overlay';

import { type Action, Button } from './button';
import { OverlayTitle } from './overlay-title';
import { Text } from './text';

/** A centred question. Open it with `openOverlay`. */
export function Dialog({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-scrim">
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <ScrollView
          contentContainerStyle={{ flexGrow: 1, paddingTop: top, paddingBottom: bottom }}
          keyboardShouldPersistTaps="handled"
        >
          <View className="grow items-center justify-center p-6">
            <View
              role="alertdialog"
              aria-label={title}
              className="w-full max-w-sm gap-3 rounded-dialog border border-outline bg-card p-5"
            >
              <OverlayTitle title={title} />
              <Text tone="muted">{message}</Text>
              {children}
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

type Confirmation = {
  title: string;
  message: string;
  confirm: Action;
  destructive?: boolean;
  /** A second way forward, offered above the others. */
  alternative?: Action;
  cancelLabel?: string;
  onCancel?: () => void;
};

export function askToConfirm(confirmation: Confirmation) {
  function cancel() {
    closeOverlay();
    confirmation.onCancel?.();
  }
  openOverlay(<Question {...confirmation} onCancel={cancel} />, cancel);
}

type Deletion = Pick<Confirmation, 'title' | 'message' | 'alternative'> & { onDelete: () => void };

export const askToDelete = ({ onDelete, ...question }: Deletion) =>
  askToConfirm({
    ...question,
    destructive: true,
    confirm: { label: t('common.delete'), onPress: onDelete },
  });

function Question({
  title,
  message,
  confirm,
  destructive,
  alternative,
  cancelLabel,
  onCancel,
}: Confirmation & { onCancel: () => void }) {
  const haptic = useHaptic();
  const warn = useEffectEvent(() => haptic('warning'));
  useEffect(() => {
    if (destructive) warn();
  }, [destructive]);

  const answer = (action: Action) => () => {
    closeOverlay();
    action.onPress();
  };

  return (
    <Dialog title={title} message={message}>
      <View className="mt-1 flex-row flex-wrap gap-2">
        {alternative && (
          <Button
            {...alternative}
            look="outline"
            onPress={answer(alternative)}
            className="w-full"
          />
        )}
        <Button
          label={cancelLabel ?? t('common.cancel')}
          look="outline"
          onPress={onCancel}
          className="min-w-[45%] grow"
        />
        <Button
          {...confirm}
          look={destructive ? 'destructive' : 'primary'}
          onPress={answer(confirm)}
          className="min-w-[45%] grow"
        />
      </View>
    </Dialog>
  );
}
