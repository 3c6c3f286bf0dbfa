import escapeHtml from 'escape-html';

import type { InspectionSummary } from '@/lib/db/inspections';
import { mapAtPace } from '@/lib/files/pace';
import { t } from '@/lib/i18n';
import { inChunks } from '@/lib/rules/lists';
import { joinFacts } from '@/lib/rules/text';
import { palettes } from '@/lib/theme/colors';

import { type ExportTools, printPdf } from './export';
import { paginate } from './layout';
import { BODY_HEIGHT, BODY_WIDTH, toPrintedPages } from './printed-pages';

const PHOTOS_PER_PAGE = 4;
/** Sharp at a quarter of a page. iOS prints only inlined images, so all are in memory at once. */
const PRINTED_PHOTO_SIDE = 1000;
const FONT_SIZE = 12;
const LINE_HEIGHT = 17;

const STYLES = `
  main p { min-height: ${LINE_HEIGHT}px; font-size: ${FONT_SIZE}px; line-height: ${LINE_HEIGHT}px; overflow-wrap: anywhere }
  figure { float: left; width: 50%; height: 50%; padding: 0 6px; text-align: center }
  figure img { width: 100%; height: 92%; object-fit: contain; background: ${palettes.light['muted-tint']} }`;

/** The findings, then the photos. */
export async function exportInspectionPdf(inspection: InspectionSummary, tools: ExportTools) {
  const { date, type, propertyName: subject, photoUris } = inspection;
  const title = t('inspections.heading', { type: t(`inspections.types.${type}`) });
  const photos = await mapAtPace(photoUris, tools.pace, (path, index) =>
    photoHtml(path, index + 1, tools),
  );
  const bodies = [
    ...findingsHtml(inspection),
    ...inChunks(photos, PHOTOS_PER_PAGE).map((page) => page.join('')),
  ];

  const html = toPrintedPages({
    title,
    subject,
    period: tools.formats.dates.day(date),
    styles: STYLES,
    bodies,
  });
  return printPdf(html, { title, subject, range: { from: date, to: date } }, tools);
}

function findingsHtml({ status, score, notes, photoUris }: InspectionSummary) {
  const summary = joinFacts(
    t(`inspections.statuses.${status}`),
    score !== null && t('common.scoreOf', { score }),
    t('inspections.photoCount', { count: photoUris.length }),
  );
  const paragraphs = [summary, '', ...(notes?.split('\n') ?? [])].map((text, index) => ({
    texts: [text],
    isBold: index === 0,
  }));
  const pages = paginate(paragraphs, {
    widths: [BODY_WIDTH / FONT_SIZE],
    linesPerPage: BODY_HEIGHT / LINE_HEIGHT,
    rowPadding: 0,
  });

  return pages.map((page) =>
    page
      .map(
        ({ texts: [text], isBold }) =>
          `<p dir="auto" style="font-weight:${isBold ? 700 : 400}">${escapeHtml(text)}</p>`,
      )
      .join(''),
  );
}

async function photoHtml(path: string, number: number, { files, pickers }: ExportTools) {
  const caption = t('attachments.photo', { number });
  const uri = files.documentUri(path);
  if (files.sizeOf(uri) === null)
    return `<figure>${joinFacts(caption, t('attachments.missing'))}</figure>`;

  const base64 = await files.readBase64(await pickers.reencodePhoto(uri, PRINTED_PHOTO_SIDE));
  return `<figure><img src="data:image/jpeg;base64,${base64}"><figcaption>${caption}</figcaption></figure>`;
}
