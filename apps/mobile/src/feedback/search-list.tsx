import type { ReactNode } from 'react';
import type { PagedResult } from '../data';
import { NoResultsState, SearchField, Toolbar, type CardListProps } from '../ui';
import { PagedList } from './paged-list';

interface SearchListProps<Item> extends Pick<
  CardListProps<Item>,
  'header' | 'renderSectionHeader' | 'renderRow' | 'emptyState'
> {
  placeholder: string;
  search: string;
  onSearchChange: (search: string) => void;
  pages: PagedResult<Item>;
  /** Shown below the search field, where it stays while the list scrolls. */
  banner?: ReactNode;
}

/** A search field above a `PagedList`. `emptyState` applies only while `search` is empty. */
export function SearchList<Item extends { id: string }>({
  placeholder,
  search,
  onSearchChange,
  banner,
  emptyState,
  ...listProps
}: SearchListProps<Item>): ReactNode {
  const noResultsState = <NoResultsState search={search} onClear={() => onSearchChange('')} />;
  return (
    <>
      <Toolbar>
        <SearchField placeholder={placeholder} value={search} onChangeText={onSearchChange} />
        {banner}
      </Toolbar>
      <PagedList emptyState={search ? noResultsState : emptyState} {...listProps} />
    </>
  );
}
