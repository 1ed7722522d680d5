import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { useAnnouncement } from '@/hooks/use-announcement';

export function FieldError({ message }: { message?: string | null }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="detail" color="error">
      {message}
    </AppText>
  );
}
