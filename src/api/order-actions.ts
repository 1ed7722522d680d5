import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';

import { readData } from '@/api/client';
import type { ApiError } from '@/api/errors';
import { cancelOrder, getCertificate } from '@/api/generated';
import { getOrderKey, type OrderMutation } from '@/api/orders';
import { ACCOUNT_SCOPE } from '@/api/query-client';

/**
 * A request that can race with another person's change or with a refund. Its answer is cached
 * under `queryKey`, and order data is fetched again after a success or a conflict.
 */
export function useOrderAction<Data, Variables = void>(
  queryKey: QueryKey,
  sendRequest: (variables: Variables) => Promise<{ data: Data }>,
): UseMutationResult<Data, ApiError, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => readData(sendRequest(variables)),
    onSuccess: (data) => void queryClient.setQueryData(queryKey, data),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: [ACCOUNT_SCOPE, 'orders'] }),
  });
}

export function useCancelOrder(orderId: string): OrderMutation {
  return useOrderAction(getOrderKey(orderId), () => cancelOrder({ path: { order_id: orderId } }));
}

/** Returns a new signed link, which expires in minutes. */
export async function fetchCertificateUrl(orderId: string): Promise<string> {
  return (await readData(getCertificate({ path: { order_id: orderId } }))).url;
}
