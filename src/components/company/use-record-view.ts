import { useEffect } from 'react';

import type { CompanyProfile } from '@/api/generated';
import { useUpdateRecentCompanies } from '@/hooks/use-recent-companies';
import { mergeRecentCompanies } from '@/lib/recent-companies';

/** Puts the company first in the recently viewed list once its profile has loaded. */
export function useRecordView(profile: CompanyProfile | undefined): void {
  const updateRecentCompanies = useUpdateRecentCompanies();
  useEffect(() => {
    if (!profile) return;
    const { number, name, status } = profile;
    const company = { number, name, status, town: profile.registered_office?.town ?? null };
    updateRecentCompanies((companies) => mergeRecentCompanies([company], companies));
  }, [profile, updateRecentCompanies]);
}
