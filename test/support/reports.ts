import { createPace } from '@/lib/files/pace';
import { buildReport } from '@/lib/reports/build-report';

import { TODAY } from './books';

export const report = (db, request) =>
  buildReport(
    { db, today: TODAY, pace: createPace() },
    { from: '2027-01-01', to: '2027-12-31', ...request },
  );

/** The file last given to the share sheet. In tests a PDF holds the HTML that was printed. */
export function sharedFile({ share, files }) {
  const [uri, mimeType] = share.mock.lastCall;
  return {
    name: uri.split('/').at(-1),
    mimeType,
    bytes: files.read(uri),
    text: Buffer.from(files.read(uri)).toString(),
  };
}
