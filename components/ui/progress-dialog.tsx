import { View } from 'react-native';

import { createPace, type Pace } from '@/lib/files/pace';
import { t } from '@/lib/i18n';
import { closeOverlay, openOverlay, useOverlay } from '@/lib/stores/overlay';

import { Dialog } from './dialog';
import { ProgressBar } from './progress-bar';

const stayOpen = () => undefined;

/** Runs long work behind a dialog that shows how far it has got and cannot be dismissed. */
export async function withProgress<Result>(title: string, work: (pace: Pace) => Promise<Result>) {
  const dialog = (done: number) => (
    <Dialog title={title} message={t('common.keepOpen')}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(done * 100)}
      >
        <ProgressBar part={done} whole={1} />
      </View>
    </Dialog>
  );

  openOverlay(dialog(0), stayOpen);
  try {
    return await work(createPace((done) => useOverlay.setState({ content: dialog(done) })));
  } finally {
    closeOverlay();
  }
}
