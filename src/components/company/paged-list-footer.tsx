import type { ReactElement } from 'react';

import type { Page, PagedList } from '@/api/paged-resource';
import { NextPageFooter } from '@/components/ui/next-page-footer';

export function PagedListFooter({ list }: { list: PagedList<Page> }): ReactElement {
  return (
    <NextPageFooter
      isLoading={list.isLoadingNextPage}
      hasFailed={list.hasNextPageFailed}
      onRetry={list.retryNextPage}
    />
  );
}
