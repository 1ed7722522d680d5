import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';

/** A further line of a list row. Renders nothing without text. */
export function DetailLine({ text }: { text: string | null | undefined }): ReactNode {
  if (!text) return null;
  return (
    <AppText variant="detail" color="textSecondary">
      {text}
    </AppText>
  );
}
