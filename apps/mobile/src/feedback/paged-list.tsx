import type { ReactNode } from 'react';
import { useRefresh, type PagedResult } from '../data';
import { CardList, ListSkeleton, type CardListProps } from '../ui';
import { ErrorState } from './error-state';

interface PagedListProps<Item> extends Omit<
  CardListProps<Item>,
  'items' | 'onEndReached' | 'onRefresh'
> {
  pages: PagedResult<Item>;
}

/** A `CardList` over `useLocalPages`, with its loading and error states and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  pages,
  emptyState,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const refresh = useRefresh();
  const settledState = pages.error ? (
    <ErrorState error={pages.error} onRetry={pages.refetch} />
  ) : (
    emptyState
  );
  return (
    <CardList
      items={pages.items}
      emptyState={pages.isPending ? <ListSkeleton /> : settledState}
      onEndReached={pages.loadNextPage}
      onRefresh={refresh}
      {...listProps}
    />
  );
}
