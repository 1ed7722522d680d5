import type { ReactElement } from 'react';

import type { Page, PagedList } from '@/api/paged-resource';
import { NextPageFooter } from '@/components/ui/next-page-footer';

type PagingState = Pick<
  PagedList<Page>,
  'isLoadingNextPage' | 'hasNextPageFailed' | 'loadNextPage'
>;

export function PagedListFooter({ list }: { list: PagingState }): ReactElement {
  return (
    <NextPageFooter
      isLoading={list.isLoadingNextPage}
      hasFailed={list.hasNextPageFailed}
      onRetry={list.loadNextPage}
    />
  );
}
