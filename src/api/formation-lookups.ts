import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '@/api/client';
import {
  checkCompanyName,
  locatePostcode,
  searchSicCodes,
  type NameCheck,
  type PostcodeLocation,
  type SicCode,
} from '@/api/generated';
import { ACCOUNT_SCOPE } from '@/api/query-client';

/** Each keystroke can make a query, so unused ones are dropped soon. */
const LOOKUP_CACHE_MS = 60_000;

export function useNameCheck(name: string): UseQueryResult<NameCheck> {
  return useQuery({
    queryKey: [ACCOUNT_SCOPE, 'name-check', name],
    queryFn: ({ signal }) => readData(checkCompanyName({ query: { name }, signal })),
    placeholderData: keepPreviousData,
    gcTime: LOOKUP_CACHE_MS,
  });
}

export function useSicSearch(query: string): UseQueryResult<SicCode[]> {
  return useQuery({
    queryKey: [ACCOUNT_SCOPE, 'sic-codes', query],
    queryFn: ({ signal }) => readData(searchSicCodes({ query: { q: query }, signal })),
    placeholderData: keepPreviousData,
    gcTime: LOOKUP_CACHE_MS,
  });
}

export function usePostcodeLocation(postcode: string): UseQueryResult<PostcodeLocation> {
  return useQuery({
    queryKey: [ACCOUNT_SCOPE, 'postcode-location', postcode],
    queryFn: ({ signal }) => readData(locatePostcode({ query: { postcode }, signal })),
    enabled: postcode !== '',
    gcTime: LOOKUP_CACHE_MS,
  });
}
