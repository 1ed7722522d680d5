import type { Page } from '@/api/paged-resource';
import type { Tone } from '@/constants/theme';
import { formatNumber } from '@/lib/format';
import { html, type Content, type Markup } from '@/lib/report/html';

export function buildBadge(label: string, tone: Tone): Markup {
  return html`<span class="badge ${tone}">${label}</span>`;
}

export function buildNote(text: string): Markup {
  return html`<p class="note">${text}</p>`;
}

export function buildRow(lead: Content, title: Content, details: Content[] = []): Markup {
  return html`<div class="row unbroken">
    <div class="lead">${lead}</div>
    <div class="main">
      <p class="title">${title}</p>
      ${details.map((detail) => detail && html`<p class="detail">${detail}</p>`)}
    </div>
  </div>`;
}

/** The heading is kept with the first row, so that it never ends a page. */
export function buildSection(
  title: string,
  summary: string,
  [firstRow, ...otherRows]: Content[],
): Markup {
  return html`<section>
    <div class="unbroken">
      <div class="heading">
        <h2>${title}</h2>
        <span class="detail">${summary}</span>
      </div>
      ${firstRow}
    </div>
    ${otherRows}
  </section>`;
}

/** "Showing 500 of 8,371" for a list that was cut short, or null */
export function describeTruncation({ items, total_count: totalCount }: Page): string | null {
  return items.length < totalCount
    ? `Showing ${formatNumber(items.length)} of ${formatNumber(totalCount)}`
    : null;
}
