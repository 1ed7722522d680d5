import { COLORS, GRADIENTS } from '@/constants/theme';
import { html, type Markup } from '@/lib/report/html';
import { PAGE_MARGINS } from '@/lib/report/page-size';

const colors = COLORS.light;
const { top, right, bottom, left } = PAGE_MARGINS;
const toneRules = (['accent', 'success', 'warning', 'error', 'neutral'] as const).map(
  (tone) => `.${tone} { color: ${colors[tone]}; background: ${colors[`${tone}Tint`]}; }`,
);

// Rows are blocks that carry their own labels, because iOS does not repeat a table's header.
// prettier-ignore
export const REPORT_STYLES = html`<style>
  @page {
    size: A4;
    margin: ${`${top}pt ${right}pt ${bottom}pt ${left}pt`};
  }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    font: 9.5pt/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
    color: ${colors.text};
    overflow-wrap: break-word;
    -webkit-text-size-adjust: none;
  }
  .masthead { display: flex; justify-content: space-between; align-items: baseline; margin-bottom: 10pt; }
  .brand { font-size: 15pt; font-weight: 700; color: ${colors.brand}; }
  header {
    padding: 18pt 20pt;
    border-radius: 12pt;
    color: ${colors.onFill};
    background: linear-gradient(135deg, ${GRADIENTS.header.join(', ')});
  }
  h1 { margin: 8pt 0 3pt; font-size: 20pt; line-height: 1.2; }
  .source { margin-top: 8pt; font-size: 8.5pt; color: ${colors.textSecondary}; }
  section { margin-top: 20pt; }
  .heading {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    padding-bottom: 5pt;
    border-bottom: 1.25pt solid ${colors.text};
  }
  h2 { font-size: 12.5pt; }
  .unbroken { break-inside: avoid; page-break-inside: avoid; }
  .row { display: flex; align-items: baseline; padding: 6pt 0; border-bottom: 0.5pt solid ${colors.outline}; }
  .lead { flex: none; width: 122pt; padding-right: 10pt; color: ${colors.textSecondary}; }
  .main { flex: 1; min-width: 0; }
  .title { font-weight: 600; }
  .detail { font-size: 8.5pt; color: ${colors.textSecondary}; }
  .note { padding-top: 6pt; color: ${colors.textSecondary}; }
  .badge { display: inline-block; padding: 1.5pt 7pt; border-radius: 8pt; font-size: 8pt; font-weight: 600; }
  footer { margin-top: 22pt; font-size: 8pt; color: ${colors.textTertiary}; }
  ${toneRules.join('\n')}
</style>`;

/** Names the company and numbers the page in each page's margin, where the print engine can. */
// prettier-ignore
export function buildPageFooterStyle(companyNumber: string): Markup {
  return html`<style>
    @page {
      @bottom-right {
        content: 'Company ${companyNumber} · Page ' counter(page) ' of ' counter(pages);
        font: 8pt sans-serif;
        color: ${colors.textTertiary};
      }
    }
  </style>`;
}
