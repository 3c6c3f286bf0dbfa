import { useWindowDimensions } from 'react-native';

const TABLET_MIN_WIDTH = 768;
/** A phone on its side is as wide, but too low for the side rail. */
const TABLET_MIN_HEIGHT = 500;

/** Goes by the window and not the device, so that split view gets the layout that fits. */
export function useIsTablet() {
  const { width, height } = useWindowDimensions();
  return width >= TABLET_MIN_WIDTH && height >= TABLET_MIN_HEIGHT;
}
