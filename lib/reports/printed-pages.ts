import escapeHtml from 'escape-html';

import { t } from '@/lib/i18n';
import type { Paper } from '@/lib/services/printing';
import { palettes } from '@/lib/theme/colors';

const LETTER_REGIONS = [
  'US',
  'CA',
  'MX',
  'PR',
  'PH',
  'CL',
  'CO',
  'VE',
  'CR',
  'GT',
  'PA',
  'SV',
  'NI',
  'BZ',
];

export const paperFor = (regionCode: string): Paper =>
  LETTER_REGIONS.includes(regionCode) ? { width: 612, height: 792 } : { width: 595, height: 842 };

// In pixels. iOS prints the fewest to a sheet: 743 across A4, and 990 down Letter.
const PAGE = { width: 743, height: 936, margin: 32, header: 72, footer: 24 };

export const BODY_WIDTH = PAGE.width - 2 * PAGE.margin;
export const BODY_HEIGHT = PAGE.height - PAGE.margin - PAGE.header - PAGE.footer;

const colors = palettes.light;

const PAGE_STYLES = `
  @page { margin: 0 }
  * { box-sizing: border-box; margin: 0 }
  body { font: 10px/13px Helvetica, Arial, sans-serif; color: ${colors.ink};
    -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none }
  section { height: ${PAGE.height}px; padding: ${PAGE.margin}px ${PAGE.margin}px 0; overflow: hidden }
  section + section { page-break-before: always }
  header, footer { display: flex; justify-content: space-between; overflow: hidden }
  header { height: ${PAGE.header}px }
  header h1 { font-size: 20px; line-height: 26px }
  header p { overflow-wrap: anywhere; color: ${colors['muted-text']} }
  header b { padding-left: 24px; font-size: 15px; line-height: 26px; color: ${colors['accent-text']} }
  main { height: ${BODY_HEIGHT}px; overflow: hidden }
  footer { height: ${PAGE.footer}px; padding-top: 8px; color: ${colors['muted-text']};
    border-top: 1px solid ${colors.outline} }`;

type Printout = {
  title: string;
  subject: string;
  period: string;
  styles: string;
  bodies: string[];
};

/** One block for each page, with its own header and footer, because iOS prints no CSS page numbers. */
export function toPrintedPages({ title, subject, period, styles, bodies }: Printout) {
  const pages = bodies.map(
    (body, index) => `<section>
      <header>
        <div><h1>${escapeHtml(title)}</h1><p><bdi>${escapeHtml(subject)}</bdi></p><p>${escapeHtml(period)}</p></div>
        <b>${t('common.appName')}</b>
      </header>
      <main>${body}</main>
      <footer>
        <span>${escapeHtml(period)}</span>
        <span>${t('reports.page', { page: index + 1, pages: bodies.length })}</span>
      </footer>
    </section>`,
  );
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
    <title>${escapeHtml(title)}</title><style>${PAGE_STYLES}${styles}</style>
    </head><body>${pages.join('')}</body></html>`;
}
