import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Button } from '@/components/ui/button';
import { FullScreen } from '@/components/ui/full-screen';
import { openOverlay } from '@/lib/stores/overlay';

import { Photo } from './photo';

const MAX_ZOOM = 8;

type Props = { uri: string; label: string };

export const openPhoto = (photo: Props) => openOverlay(<PhotoViewer {...photo} />);

function PhotoViewer({ uri, label }: Props) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });

  /** Keeps the photo's edges from being dragged past the screen's. */
  function change(factor: number, moveX: number, moveY: number) {
    'worklet';
    const { zoom: before, x, y } = view.get();
    const zoom = Math.min(Math.max(before * factor, 1), MAX_ZOOM);
    const within = (offset: number, size: number) =>
      Math.sign(offset) * Math.min(Math.abs(offset), (size * (zoom - 1)) / 2);
    view.set({
      zoom,
      x: within((x * zoom) / before + moveX, width),
      y: within((y * zoom) / before + moveY, height),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => change(scaleChange, 0, 0)),
    Gesture.Pan().onChange(({ changeX, changeY }) => change(1, changeX, changeY)),
  );
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: view.get().x },
      { translateY: view.get().y },
      { scale: view.get().zoom },
    ],
  }));

  return (
    <FullScreen
      title={label}
      buttons={
        <>
          <Button
            label={t('attachments.zoomOut')}
            icon="remove"
            look="outline"
            className="grow"
            onPress={() => change(0.5, 0, 0)}
          />
          <Button
            label={t('attachments.zoomIn')}
            icon="add"
            look="outline"
            className="grow"
            onPress={() => change(2, 0, 0)}
          />
        </>
      }
    >
      <GestureDetector gesture={gesture}>
        <Animated.View style={[StyleSheet.absoluteFill, style]}>
          <Photo uri={uri} label={label} zoomable />
        </Animated.View>
      </GestureDetector>
    </FullScreen>
  );
}
