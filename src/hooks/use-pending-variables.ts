import { useMutationState, type MutationKey } from '@tanstack/react-query';

/**
 * Returns the variables of the unfinished mutations with `mutationKey`, oldest first. Applying them
 * over a query's data shows a change at once, and rolls it back if its mutation fails.
 */
export function usePendingVariables<Variables>(mutationKey: MutationKey): Variables[] {
  return useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables as Variables,
  });
}
