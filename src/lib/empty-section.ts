import type { CompanyProfile, FilingPage } from '@/api/generated';

/** Why a section has no rows. Only `none` shows that there is nothing to find. */
export type EmptyReason = 'none' | 'held_elsewhere' | 'no_case_details';

export const EMPTY_SECTION_TITLES: Record<EmptyReason, string> = {
  none: 'None on record',
  held_elsewhere: 'Not held by the register',
  no_case_details: 'Insolvency recorded, without case details',
};

export function getEmptyReason(profile: CompanyProfile): EmptyReason {
  return profile.has_partial_data ? 'held_elsewhere' : 'none';
}

export function getEmptyFilingsReason(profile: CompanyProfile, page?: FilingPage): EmptyReason {
  return page?.is_history_available === false ? 'held_elsewhere' : getEmptyReason(profile);
}

export function getEmptyInsolvencyReason(profile: CompanyProfile): EmptyReason {
  // The server gives the error tone to the insolvency statuses only.
  const hasInsolvency = profile.has_insolvency_history || profile.status.tone === 'error';
  return hasInsolvency ? 'no_case_details' : getEmptyReason(profile);
}
