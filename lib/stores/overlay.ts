import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { hideToast } from './toast';

type Overlay = {
  content: ReactElement | null;
  /** Tells one opening from the next. */
  key: number;
  /** What the system's back button and escape gesture do. */
  dismiss: () => void;
};

/** The one sheet or dialog above the app. */
export const useOverlay = create<Overlay>(() => ({ content: null, key: 0, dismiss: closeOverlay }));

export function openOverlay(content: ReactElement, dismiss = closeOverlay) {
  Keyboard.dismiss();
  hideToast();
  useOverlay.setState(({ key }) => ({ content, key: key + 1, dismiss }));
}

export function closeOverlay() {
  useOverlay.setState({ content: null });
}
