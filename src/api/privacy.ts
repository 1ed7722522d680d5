import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { readData } from '@/api/client';
import type { ApiError } from '@/api/errors';
import {
  deleteAccount,
  getDeletionPreview,
  getRetentionPolicy,
  type DeletionPreview,
  type RetentionPolicy,
} from '@/api/generated';
import { ACCOUNT_SCOPE } from '@/api/query-client';

export function useRetentionPolicy(): UseQueryResult<RetentionPolicy> {
  return useQuery({
    queryKey: ['retention-policy'],
    queryFn: ({ signal }) => readData(getRetentionPolicy({ signal })),
    meta: { persist: true },
  });
}

/** Fetched each time `isEnabled` becomes true, and again when an order changes. */
export function useDeletionPreview(isEnabled: boolean): UseQueryResult<DeletionPreview> {
  return useQuery({
    queryKey: [ACCOUNT_SCOPE, 'orders', 'deletion-preview'],
    queryFn: ({ signal }) => readData(getDeletionPreview({ signal })),
    enabled: isEnabled,
  });
}

export function useDeleteAccount(
  onDeleted: () => Promise<void>,
): UseMutationResult<void, ApiError, void> {
  return useMutation({ mutationFn: () => readData(deleteAccount()), onSuccess: onDeleted });
}
