import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

type Overlay = {
  content: ReactElement | null;
  /** Tells one opening from the next. */
  key: number;
  isDismissible: boolean;
};

/** The one sheet or dialog above the app. */
export const useOverlay = create<Overlay>(() => ({ content: null, key: 0, isDismissible: true }));

export function openOverlay(content: ReactElement, { isDismissible = true } = {}) {
  Keyboard.dismiss();
  useOverlay.setState(({ key }) => ({ content, key: key + 1, isDismissible }));
}

export const closeOverlay = () => useOverlay.setState({ content: null });

/** What the system's back button and escape gesture do. */
export function dismissOverlay() {
  if (useOverlay.getState().isDismissible) closeOverlay();
}
