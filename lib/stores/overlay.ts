import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

/** The one sheet or dialog above the app. `key` tells one opening from the next. */
export const useOverlay = create<{ content: ReactElement | null; key: number }>(() => ({
  content: null,
  key: 0,
}));

export function openOverlay(content: ReactElement) {
  Keyboard.dismiss();
  useOverlay.setState(({ key }) => ({ content, key: key + 1 }));
}

export const closeOverlay = () => useOverlay.setState({ content: null });
