import { useCameraPermissions } from 'expo-camera';
import { useTranslation } from 'react-i18next';

import { openActions } from '@/components/ui/action-sheet';
import { askToConfirm } from '@/components/ui/dialog';
import { withProgress } from '@/components/ui/progress-dialog';
import { JPEG, PDF, prepareAttachment } from '@/lib/files/attachments';
import { mapAtPace } from '@/lib/files/pace';
import { useShowFailure } from '@/lib/hooks/use-show-failure';
import type { PickedFile } from '@/lib/services/pickers';
import { useServices } from '@/lib/services/services';
import { openOverlay } from '@/lib/stores/overlay';
import type { Attachment } from '@/lib/validations/attachment';

import { Camera } from './camera';

type Request = {
  title: string;
  limit: number;
  photosOnly?: boolean;
  onPicked: (attachment: Attachment, source: PickedFile) => void;
};

/** Offers the camera, the photo library and files, and hands on each attachment that passes. */
export function usePickAttachments({ title, limit, photosOnly, onPicked }: Request) {
  const { t } = useTranslation();
  const services = useServices();
  const showFailure = useShowFailure();
  const [, requestCamera] = useCameraPermissions({ get: false });

  async function attach(picked: PickedFile[]) {
    if (picked.length === 0) return;
    await withProgress(t('attachments.preparing'), (pace) =>
      mapAtPace(picked, pace, (file) =>
        prepareAttachment(file, services).then(
          (attachment) => onPicked(attachment, file),
          showFailure,
        ),
      ),
    );
  }

  async function takePhoto() {
    if ((await requestCamera()).granted) {
      return openOverlay(<Camera onTaken={(uri) => void attach([{ uri, mimeType: JPEG }])} />);
    }
    askToConfirm({
      title: t('attachments.cameraRefusedTitle'),
      message: t('attachments.cameraRefusedMessage'),
      confirm: {
        label: t('common.openSystemSettings'),
        onPress: () => void services.links.openSystemSettings(),
      },
    });
  }

  const choosePhotos = () => services.pickers.pickPhotos(limit).then(attach);
  const chooseFile = () => services.pickers.pickFile([PDF, 'image/*']).then(attach);
  const start = (source: () => Promise<void>) => () => void source().catch(showFailure);

  return () =>
    openActions({
      title,
      actions: [
        { label: t('attachments.takePhoto'), icon: 'camera-outline', onPress: start(takePhoto) },
        {
          label: t('attachments.choosePhoto'),
          icon: 'images-outline',
          onPress: start(choosePhotos),
        },
        !photosOnly && {
          label: t('attachments.chooseFile'),
          icon: 'folder-outline',
          onPress: start(chooseFile),
        },
      ],
    });
}
