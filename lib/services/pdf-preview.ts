/** Shows a stored PDF, or offers the way to open it. */
export type PdfPreviewProps = { uri: string; title: string; onShare: () => void };
