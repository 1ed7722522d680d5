import {
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { readData } from '@/api/client';
import type { ApiError } from '@/api/errors';
import {
  decideIdentity,
  getAgentOrder,
  getFilingSheet,
  getIdentityPhotos,
  markFiled,
  recordRejection,
  requestChanges,
  uploadCertificate,
  type AgentOrder,
  type CertificateUploadRequest,
  type FilingSheet,
  type IdentityDecisionRequest,
  type OrderVersionRequest,
  type Person,
  type PhotoLinks,
  type RejectionRequest,
  type RequestChangesRequest,
} from '@/api/generated';
import { useOrderAction } from '@/api/order-actions';
import { ACCOUNT_SCOPE } from '@/api/query-client';
import { buildUploadOptions } from '@/api/uploads';
import { useDeviceServices } from '@/context/device-services';
import type { LocalFile } from '@/lib/services/media';

type AgentMutation<Variables> = UseMutationResult<AgentOrder, ApiError, Variables>;

export interface CertificateUpload extends Omit<CertificateUploadRequest, 'file'> {
  file: LocalFile;
}

function getAgentOrderKey(orderId: string): QueryKey {
  return [ACCOUNT_SCOPE, 'orders', 'agent-detail', orderId];
}

export function useAgentOrder(orderId: string): UseQueryResult<AgentOrder> {
  return useQuery({
    queryKey: getAgentOrderKey(orderId),
    queryFn: ({ signal }) => readData(getAgentOrder({ path: { order_id: orderId }, signal })),
  });
}

/** The sheet holds personal codes, so it leaves memory when its screen closes. */
export function useFilingSheet(orderId: string): UseQueryResult<FilingSheet> {
  return useQuery({
    queryKey: [ACCOUNT_SCOPE, 'orders', 'filing-sheet', orderId],
    queryFn: ({ signal }) => readData(getFilingSheet({ path: { order_id: orderId }, signal })),
    gcTime: 0,
  });
}

/** The server logs each fetch as an access, so the key is one that live events do not refetch. */
export function usePhotoLinks(orderId: string, person: Person): UseQueryResult<PhotoLinks> {
  return useQuery({
    queryKey: [ACCOUNT_SCOPE, 'identity-photos', orderId, person.id, person.version],
    queryFn: ({ signal }) =>
      readData(getIdentityPhotos({ path: { order_id: orderId, person_id: person.id }, signal })),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useDecideIdentity(
  orderId: string,
  personId: string,
): AgentMutation<IdentityDecisionRequest> {
  return useOrderAction(getAgentOrderKey(orderId), (body) =>
    decideIdentity({ path: { order_id: orderId, person_id: personId }, body }),
  );
}

export function useRequestChanges(orderId: string): AgentMutation<RequestChangesRequest> {
  return useOrderAction(getAgentOrderKey(orderId), (body) =>
    requestChanges({ path: { order_id: orderId }, body }),
  );
}

export function useMarkFiled(orderId: string): AgentMutation<OrderVersionRequest> {
  return useOrderAction(getAgentOrderKey(orderId), (body) =>
    markFiled({ path: { order_id: orderId }, body }),
  );
}

export function useRecordRejection(orderId: string): AgentMutation<RejectionRequest> {
  return useOrderAction(getAgentOrderKey(orderId), (body) =>
    recordRejection({ path: { order_id: orderId }, body }),
  );
}

export function useUploadCertificate(orderId: string): AgentMutation<CertificateUpload> {
  const { media } = useDeviceServices();
  return useOrderAction(getAgentOrderKey(orderId), async ({ file, ...fields }) =>
    uploadCertificate({
      path: { order_id: orderId },
      body: { ...fields, file: await media.createFormPart(file) },
      ...buildUploadOptions(),
    }),
  );
}
