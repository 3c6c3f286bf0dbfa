import { shareAsync } from 'expo-sharing';

/** Opens the share sheet. It resolves whether or not the file was sent. */
export type Share = (uri: string, mimeType: string) => Promise<void>;

// iOS goes by the file's extension, and Android by the type given here.
export const shareFromPhone: Share = (uri, mimeType) => shareAsync(uri, { mimeType });
