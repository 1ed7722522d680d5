import type { ReactElement } from 'react';

import type { Status } from '@/api/generated';
import { StatusBadge } from '@/components/ui/status-badge';
import { getStatusTone } from '@/lib/company-text';

export function CompanyStatusBadge({ status }: { status: Status }): ReactElement {
  return <StatusBadge label={status.label} tone={getStatusTone(status)} />;
}
