import { useWindowDimensions } from 'react-native';

const TABLET_MIN_WIDTH = 768;

/** Goes by the window and not the device, so that split view gets the layout that fits. */
export const useIsTablet = () => useWindowDimensions().width >= TABLET_MIN_WIDTH;
