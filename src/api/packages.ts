import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '@/api/client';
import { listPackages, type PackageList } from '@/api/generated';

export const PACKAGES_KEY = ['packages'];

export function usePackages(): UseQueryResult<PackageList> {
  return useQuery({
    queryKey: PACKAGES_KEY,
    queryFn: ({ signal }) => readData(listPackages({ signal })),
    meta: { persist: true },
  });
}
