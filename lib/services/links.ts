import { openSettings, openURL } from 'expo-linking';

/** Hands over to another app. `open` rejects when no app can take the link. */
export type Links = {
  open(url: string): Promise<unknown>;
  openSystemSettings(): Promise<void>;
};

export const phoneLinks: Links = { open: openURL, openSystemSettings: openSettings };
