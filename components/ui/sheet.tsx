import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/lib/hooks/use-palette';
import { closeOverlay } from '@/lib/stores/overlay';

import { IconButton } from './button';
import { OverlayTitle } from './overlay-title';
import { PAGE_MARGIN } from './page';

const MAX_WIDTH = 560;
const TALL = ['90%'];

/** A sheet as high as its content. Open it with `openOverlay`. */
export function Sheet({ title, children }: PropsWithChildren<{ title: string }>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <SheetFrame>
      <BottomSheetScrollView contentContainerStyle={{ paddingBottom: bottom + PAGE_MARGIN }}>
        <SheetHeader title={title} />
        <View className="gap-2 px-4">{children}</View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

/** A `tall` sheet keeps its height, so that a search above a shrinking list stays put. */
export function SheetFrame({ tall, children }: PropsWithChildren<{ tall?: boolean }>) {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <BottomSheet
      // Left accessible, the sheet hides its children from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={tall ? TALL : undefined}
      enableDynamicSizing={!tall}
      enablePanDownToClose
      onClose={closeOverlay}
      topInset={top + PAGE_MARGIN}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      style={{
        marginHorizontal: Math.max((width - MAX_WIDTH) / 2, 0),
        backgroundColor: palette.card,
        borderTopLeftRadius: 24,
        borderTopRightRadius: 24,
      }}
    >
      {children}
    </BottomSheet>
  );
}

export function SheetHeader({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-4 pb-3">
      <OverlayTitle title={title} />
      <IconButton label={t('common.close')} icon="close" onPress={closeOverlay} />
    </View>
  );
}

function Handle() {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-muted" />;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <BottomSheetBackdrop
      {...props}
      style={[props.style, { backgroundColor: palette.scrim }]}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.cancel')}
    />
  );
}
