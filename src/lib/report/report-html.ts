import { describeSource } from '@/lib/company-text';
import {
  getEmptyFilingsReason,
  getEmptyInsolvencyReason,
  getEmptyReason,
} from '@/lib/empty-section';
import { joinDetails } from '@/lib/format';
import { html } from '@/lib/report/html';
import { buildBadge } from '@/lib/report/report-blocks';
import { getRetrievalTime, type ReportData } from '@/lib/report/report-data';
import {
  buildChargesSection,
  buildChecksSection,
  buildControlSection,
  buildFilingsSection,
  buildInsolvencySection,
  buildOfficersSection,
  buildProfileSection,
} from '@/lib/report/report-sections';
import { buildPageFooterStyle, REPORT_STYLES } from '@/lib/report/report-styles';

const DISCLAIMER =
  'Prepared with Duly, which is not affiliated with Companies House. The register holds what companies have filed, and does not guarantee that it is accurate.';

/** Returns the report as a self-contained A4 document. Filings come last, being the longest. */
export function buildReportHtml(data: ReportData): string {
  const { profile, checks, control, officers, charges, insolvency, filings } = data;
  const emptyReason = getEmptyReason(profile);
  const sections = [
    checks && buildChecksSection(checks),
    buildProfileSection(profile),
    control && buildControlSection(control, emptyReason),
    officers && buildOfficersSection(officers, emptyReason),
    charges && buildChargesSection(charges, emptyReason),
    insolvency && buildInsolvencySection(insolvency, getEmptyInsolvencyReason(profile)),
    filings && buildFilingsSection(filings, getEmptyFilingsReason(profile, filings)),
  ];
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${profile.name}</title>
        ${REPORT_STYLES} ${buildPageFooterStyle(profile.number)}
      </head>
      <body>
        <div class="masthead">
          <span class="brand">Duly</span><span class="detail">Company report</span>
        </div>
        <header>
          ${buildBadge(profile.status.label, profile.status.tone)}
          <h1>${profile.name}</h1>
          <p>${joinDetails([`Company number ${profile.number}`, profile.type.label])}</p>
        </header>
        <p class="source">${describeSource(getRetrievalTime(data))}</p>
        ${sections}
        <footer class="unbroken">${DISCLAIMER}</footer>
      </body>
    </html>`.source;
}
