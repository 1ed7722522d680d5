import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  readRecentCompanies,
  writeRecentCompanies,
  type RecentCompany,
} from '@/lib/recent-companies';

const QUERY_KEY = ['recent-companies'];

type RecentCompaniesUpdate = (companies: RecentCompany[]) => RecentCompany[];

/** Unreadable storage counts as an empty list, which the next view of a company overwrites. */
function loadRecentCompanies(): Promise<RecentCompany[]> {
  return readRecentCompanies().catch(() => []);
}

/** Returns undefined while the list is read from the device. */
export function useRecentCompanies(): RecentCompany[] | undefined {
  return useQuery({ queryKey: QUERY_KEY, queryFn: loadRecentCompanies, staleTime: Infinity }).data;
}

export function useUpdateRecentCompanies(): (update: RecentCompaniesUpdate) => void {
  const queryClient = useQueryClient();
  return useMutation({
    // Updates of one scope run in order.
    scope: { id: 'recent-companies' },
    mutationFn: async (update: RecentCompaniesUpdate) => {
      const companies = update(await loadRecentCompanies());
      queryClient.setQueryData(QUERY_KEY, companies);
      await writeRecentCompanies(companies);
    },
  }).mutate;
}
