import type {
  Charge,
  ChargePage,
  Filing,
  FilingPage,
  InsolvencyCase,
  InsolvencyPage,
  Officer,
  OfficerPage,
} from '@/api/generated';
import type { PagedList } from '@/api/paged-resource';
import { summarizeCharges } from '@/lib/company-text';
import { formatNumber } from '@/lib/format';
import { groupItems, sortCurrentFirst, type GroupedItem } from '@/lib/grouped-rows';

export type SectionRow =
  | ({ type: 'officer' } & GroupedItem<Officer>)
  | ({ type: 'filing' } & GroupedItem<Filing>)
  | ({ type: 'charge' } & GroupedItem<Charge>)
  | ({ type: 'case' } & GroupedItem<InsolvencyCase>);

export function buildOfficerRows({ pages, items }: PagedList<OfficerPage>): SectionRow[] {
  const firstPage = pages?.[0];
  if (!firstPage) return [];
  const currentTitle = `${formatNumber(firstPage.current_count)} current`;
  const formerTitle = `${formatNumber(firstPage.total_count - firstPage.current_count)} former`;
  return groupItems(
    sortCurrentFirst(items),
    (officer) => officer.appointment_id,
    (officer) => (officer.is_current ? currentTitle : formerTitle),
  ).map((row) => ({ ...row, type: 'officer' }));
}

export function buildFilingRows({ items }: PagedList<FilingPage>): SectionRow[] {
  return groupItems(
    items,
    (filing) => filing.id,
    (filing) => filing.date.slice(0, 'YYYY'.length),
  ).map((row) => ({ ...row, type: 'filing' }));
}

export function buildChargeRows({ pages, items }: PagedList<ChargePage>): SectionRow[] {
  const firstPage = pages?.[0];
  if (!firstPage) return [];
  return groupItems(
    items,
    (charge) => charge.id,
    () => summarizeCharges(firstPage),
  ).map((row) => ({ ...row, type: 'charge' }));
}

export function buildCaseRows({ items }: PagedList<InsolvencyPage>): SectionRow[] {
  return items.map((item, index) => ({
    type: 'case',
    key: item.id,
    item,
    title: items.length === 1 ? '1 case' : `Case ${index + 1} of ${items.length}`,
    isFirst: true,
    isLast: true,
  }));
}
