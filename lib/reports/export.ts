import { strToU8 } from 'fflate';

import { exportUri } from '@/lib/files/export-uri';
import type { Pace } from '@/lib/files/pace';
import { writeFile } from '@/lib/files/write-file';
import { t } from '@/lib/i18n';
import type { Formats } from '@/lib/i18n/formats';
import type { Services } from '@/lib/services/services';

import { toCsv } from './csv';
import { toHtml } from './html';
import { paperFor } from './printed-pages';
import type { Report } from './report';

export type ExportTools = Pick<Services, 'files' | 'pickers' | 'printToPdf' | 'region'> & {
  formats: Formats;
  pace: Pace;
};

export type ExportedFile = { uri: string; mimeType: string };

type Named = Pick<Report, 'title' | 'subject' | 'range'>;

const nameParts = ({ title, subject, range }: Named) => [
  t('common.appName'),
  title,
  subject,
  range.from === range.to ? range.from : t('reports.fileRange', range),
];

export async function exportCsv(
  report: Report,
  { files, formats, pace }: ExportTools,
): Promise<ExportedFile> {
  const uri = exportUri(files, nameParts(report), 'csv');
  const chunks = await toCsv(report, formats.money, pace);
  writeFile(
    files,
    uri,
    chunks.map((text) => strToU8(text)),
  );
  return { uri, mimeType: 'text/csv' };
}

export const exportPdf = async (report: Report, tools: ExportTools) =>
  printPdf(await toHtml(report, tools.formats, tools.pace), report, tools);

export async function printPdf(
  html: string,
  named: Named,
  { files, printToPdf, region }: ExportTools,
): Promise<ExportedFile> {
  const uri = exportUri(files, nameParts(named), 'pdf');
  await files.move(await printToPdf(html, paperFor(region.code)), uri);
  return { uri, mimeType: 'application/pdf' };
}
