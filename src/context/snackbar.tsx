import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { Snackbar, type SnackbarProps } from '@/components/ui/snackbar';
import { useIsLocked } from '@/context/lock-state';
import { useRequiredContext } from '@/hooks/use-required-context';

const SNACKBAR_DURATION_MS = 6000;

type SetSnackbar = (snackbar: SnackbarProps | null) => void;

const SetSnackbarContext = createContext<SetSnackbar | null>(null);
const CurrentSnackbarContext = createContext<SnackbarProps | null>(null);

export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const [snackbar, setSnackbar] = useState<SnackbarProps | null>(null);
  return (
    <SetSnackbarContext value={setSnackbar}>
      <CurrentSnackbarContext value={snackbar}>{children}</CurrentSnackbarContext>
    </SetSnackbarContext>
  );
}

/** Draws the current snackbar. It sits inside the app lock, while any provider may show one. */
export function SnackbarHost(): ReactElement | null {
  const snackbar = use(CurrentSnackbarContext);
  const setSnackbar = useSnackbar();
  const isLocked = useIsLocked();

  useEffect(() => {
    if (!snackbar || isLocked) return undefined;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(() => setSnackbar(null), SNACKBAR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isLocked, snackbar, setSnackbar]);

  if (!snackbar) return null;
  const { message, action } = snackbar;

  function runAction(): void {
    setSnackbar(null);
    action?.onPress();
  }

  return (
    <Snackbar
      key={message}
      message={message}
      action={action && { label: action.label, onPress: runAction }}
    />
  );
}

/** Returns a function that shows a brief message, replacing the current one. */
export function useSnackbar(): SetSnackbar {
  return useRequiredContext(SetSnackbarContext, 'SnackbarProvider');
}
