import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { readData } from '@/api/client';
import type { ApiError } from '@/api/errors';
import {
  cancelPayment,
  checkOrderName,
  confirmStatements,
  createOrder,
  deleteOrder,
  getOrder,
  listOrders,
  payOrder,
  refreshPayment,
  removePerson,
  resubmitOrder,
  savePersonalCode,
  updateOrder,
  uploadPersonPhoto,
  type ConfirmStatementsRequest,
  type CreateOrderRequest,
  type Order,
  type OrderSummary,
  type PatchedOrderInputRequest,
  type PayOrderRequest,
  type PhotoUploadRequest,
} from '@/api/generated';
import { ACCOUNT_SCOPE } from '@/api/query-client';
import { buildUploadOptions } from '@/api/uploads';
import { useDeviceServices } from '@/context/device-services';
import type { LocalFile } from '@/lib/services/media';

/** Covers the name check and the card processor, which the server calls one after the other. */
const PAYMENT_TIMEOUT_MS = 60_000;

export const ORDER_LIST_KEY = [ACCOUNT_SCOPE, 'orders', 'list'];

export type OrderMutation<Variables = void> = UseMutationResult<Order, ApiError, Variables>;

interface PhotoUpload {
  personId: string;
  kind: PhotoUploadRequest['kind'];
  file: LocalFile;
  onProgress: (fraction: number) => void;
}

export function getOrderKey(orderId: string): QueryKey {
  return [ACCOUNT_SCOPE, 'orders', 'detail', orderId];
}

export function useOrders(): UseInfiniteQueryResult<OrderSummary[]> {
  return useInfiniteQuery({
    queryKey: ORDER_LIST_KEY,
    queryFn: ({ pageParam, signal }) =>
      readData(listOrders({ query: { cursor: pageParam }, signal })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor ?? undefined,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function useOrder(orderId: string): UseQueryResult<Order> {
  return useQuery({
    queryKey: getOrderKey(orderId),
    queryFn: ({ signal }) => readData(getOrder({ path: { order_id: orderId }, signal })),
  });
}

async function storeOrder(queryClient: QueryClient, order: Order): Promise<void> {
  const queryKey = getOrderKey(order.id);
  // A fetch or another change that began earlier may answer later, with older data.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Order>(queryKey, (cached) =>
    cached && Date.parse(cached.updated_at) > Date.parse(order.updated_at) ? cached : order,
  );
  await queryClient.invalidateQueries({ queryKey: ORDER_LIST_KEY, refetchType: 'none' });
}

/** A request that answers with the order, which then replaces the cached one. */
export function useOrderMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<{ data: Order }>,
): OrderMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => readData(sendRequest(variables)),
    onSuccess: (order) => storeOrder(queryClient, order),
  });
}

export function useCreateOrder(): OrderMutation<CreateOrderRequest> {
  return useOrderMutation((body) => createOrder({ body }));
}

export function useUpdateOrder(orderId: string): OrderMutation<PatchedOrderInputRequest> {
  return useOrderMutation((body) => updateOrder({ path: { order_id: orderId }, body }));
}

export function useDeleteOrder(orderId: string): UseMutationResult<unknown, ApiError, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteOrder({ path: { order_id: orderId } }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ORDER_LIST_KEY }),
  });
}

export function useCheckOrderName(orderId: string): OrderMutation {
  return useOrderMutation(() => checkOrderName({ path: { order_id: orderId } }));
}

export function useRemovePerson(orderId: string, personId: string): OrderMutation {
  return useOrderMutation(() => removePerson({ path: { order_id: orderId, person_id: personId } }));
}

export function useUploadPhoto(orderId: string): OrderMutation<PhotoUpload> {
  const { media } = useDeviceServices();
  return useOrderMutation(async ({ personId, kind, file, onProgress }) =>
    uploadPersonPhoto({
      path: { order_id: orderId, person_id: personId },
      body: { kind, file: await media.createFormPart(file) },
      ...buildUploadOptions(onProgress),
    }),
  );
}

export function useSavePersonalCode(orderId: string, personId: string): OrderMutation<string> {
  return useOrderMutation((code) =>
    savePersonalCode({
      path: { order_id: orderId, person_id: personId },
      body: { personal_code: code },
    }),
  );
}

export function useConfirmStatements(orderId: string): OrderMutation<ConfirmStatementsRequest> {
  return useOrderMutation((body) => confirmStatements({ path: { order_id: orderId }, body }));
}

export function useResubmitOrder(orderId: string): OrderMutation {
  return useOrderMutation(() => resubmitOrder({ path: { order_id: orderId } }));
}

export function usePayOrder(orderId: string): OrderMutation<PayOrderRequest> {
  return useOrderMutation((body) =>
    payOrder({ path: { order_id: orderId }, body, timeout: PAYMENT_TIMEOUT_MS }),
  );
}

export function useRefreshPayment(orderId: string): OrderMutation {
  return useOrderMutation(() => refreshPayment({ path: { order_id: orderId } }));
}

export function useCancelPayment(orderId: string): OrderMutation {
  return useOrderMutation(() => cancelPayment({ path: { order_id: orderId } }));
}
