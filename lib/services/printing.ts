import { printToFileAsync } from 'expo-print';

/** In points. */
export type Paper = { width: number; height: number };

/** Resolves to the PDF's URI, in the cache. */
export type PrintToPdf = (html: string, paper: Paper) => Promise<string>;

export const printOnPhone: PrintToPdf = async (html, paper) => {
  // Android would otherwise apply the system's font scale, and rows would outgrow their pages.
  const { uri } = await printToFileAsync({ html, ...paper, textZoom: 100 });
  return uri;
};
