import type { Watch } from '@/api/generated';

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/**
 * Returns the watches whose name, number or status holds every word of `query`, whatever its case,
 * accents and punctuation.
 */
export function filterWatches(watches: Watch[], query: string): Watch[] {
  const words = query.split(/\s+/).map(normalizeText);
  return watches.filter(({ company_name, company_number, status }) => {
    const text = [company_name, company_number, status?.label ?? ''].map(normalizeText).join(' ');
    return words.every((word) => text.includes(word));
  });
}
