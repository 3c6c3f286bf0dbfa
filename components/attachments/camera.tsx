import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FullScreen } from '@/components/ui/full-screen';
import { useShowFailure } from '@/lib/hooks/use-show-failure';
import { closeOverlay } from '@/lib/stores/overlay';

import { Photo } from './photo';

/** Inside the app, where Android cannot end it mid-form as it can behind the system's camera. */
export function Camera({ onTaken }: { onTaken: (uri: string) => void }) {
  const { t } = useTranslation();
  const showFailure = useShowFailure();
  const camera = useRef<CameraView>(null);
  const [canShoot, setCanShoot] = useState(false);
  const [uri, setUri] = useState<string>();

  function shoot() {
    setCanShoot(false);
    camera.current
      ?.takePictureAsync()
      .then((photo) => setUri(photo.uri), showFailure)
      .finally(() => setCanShoot(true));
  }

  function keep(photoUri: string) {
    closeOverlay();
    onTaken(photoUri);
  }

  return (
    <FullScreen
      title={t('attachments.takePhoto')}
      buttons={
        uri ? (
          <>
            <Button
              label={t('attachments.retake')}
              look="outline"
              className="grow"
              onPress={() => setUri(undefined)}
            />
            <Button label={t('attachments.usePhoto')} className="grow" onPress={() => keep(uri)} />
          </>
        ) : (
          <Button
            label={t('attachments.takePhoto')}
            icon="camera"
            disabled={!canShoot}
            className="grow"
            onPress={shoot}
          />
        )
      }
    >
      <CameraView
        ref={camera}
        style={StyleSheet.absoluteFill}
        onCameraReady={() => setCanShoot(true)}
        onMountError={({ message }) => showFailure(new Error(message))}
      />
      {uri !== undefined && (
        <View className="absolute inset-0 bg-muted-tint">
          <Photo uri={uri} label={t('attachments.newPhoto')} />
        </View>
      )}
    </FullScreen>
  );
}
