import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { readData } from '@/api/client';
import { toApiError, type ApiError } from '@/api/errors';
import {
  getAccount,
  requestSignInCode,
  revokeSession,
  updatePreferences,
  verifySignInCode,
  type Account,
  type CodeRecipient,
  type CodeVerificationRequest,
  type PatchedPreferencesRequest,
  type Session,
} from '@/api/generated';
import { ACCOUNT_SCOPE } from '@/api/query-client';

function getAccountKey(userId: string | undefined): unknown[] {
  return [ACCOUNT_SCOPE, 'me', userId];
}

export function useAccount(userId: string | undefined): UseQueryResult<Account> {
  return useQuery({
    queryKey: getAccountKey(userId),
    queryFn: ({ signal }) => readData(getAccount({ signal })),
    enabled: userId !== undefined,
  });
}

export function useUpdatePreferences(): UseMutationResult<
  Account,
  ApiError,
  PatchedPreferencesRequest
> {
  const queryClient = useQueryClient();
  return useMutation({
    // One request at a time, so that the last change is the one that stays.
    scope: { id: 'preferences' },
    mutationFn: (body: PatchedPreferencesRequest) => readData(updatePreferences({ body })),
    onSuccess: async (account) => {
      const queryKey = getAccountKey(account.id);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, account);
    },
  });
}

export function useRequestCode(): UseMutationResult<CodeRecipient, ApiError, string> {
  return useMutation({
    mutationFn: (email: string) => readData(requestSignInCode({ body: { email } })),
  });
}

/** `startSession` is part of the mutation, so a failure to store the session is its error too. */
export function useVerifyCode(
  startSession: (session: Session) => Promise<void>,
): UseMutationResult<void, Error, CodeVerificationRequest> {
  return useMutation<void, Error, CodeVerificationRequest>({
    mutationFn: async (body) => startSession(await readData(verifySignInCode({ body }))),
  });
}

/** Resolves to whether the server no longer accepts `token`. Call it only while signed out. */
export async function revokeToken(token: string): Promise<boolean> {
  try {
    await revokeSession({ headers: { Authorization: `Bearer ${token}` } });
    return true;
  } catch (error) {
    return toApiError(error).status === 401;
  }
}
