import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';

import { ConfirmDialog, type ConfirmOptions } from '@/components/ui/confirm-dialog';
import { useIsLocked } from '@/context/lock-state';
import { useRequiredContext } from '@/hooks/use-required-context';

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

interface PendingConfirmation {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function ConfirmationProvider({ children }: PropsWithChildren): ReactElement {
  // A modal that opens later is drawn above the lock's own.
  const isLocked = useIsLocked();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  function requestConfirmation(options: ConfirmOptions): Promise<boolean> {
    return new Promise((resolve) => setPending({ options, resolve }));
  }

  function handleAnswer(isConfirmed: boolean): void {
    setPending(null);
    pending?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && !isLocked && <ConfirmDialog {...pending.options} onAnswer={handleAnswer} />}
    </ConfirmationContext>
  );
}

/** Returns a function that asks a question. iOS cannot show it over an open `BottomSheet`. */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationProvider');
}
