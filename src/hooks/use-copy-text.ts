import * as Clipboard from 'expo-clipboard';

import { useSnackbar } from '@/context/snackbar';

/** Returns a function that copies `text` and confirms it, as in "Company number copied". */
export function useCopyText(): (text: string, label: string) => Promise<void> {
  const showSnackbar = useSnackbar();
  return async (text, label) => {
    const isCopied = await Clipboard.setStringAsync(text);
    showSnackbar({ message: isCopied ? `${label} copied` : "Couldn't copy that. Try again." });
  };
}
