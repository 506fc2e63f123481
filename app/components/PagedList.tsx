import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useRefresh } from '../hooks/useRefresh';
import { Divider } from './Card';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ListCell } from './ListCell';
import { isAccessDenied, QueryState, type QueryResult } from './QueryState';
import { useBottomInset } from './Screen';
import { SearchBar, type SearchBarProps } from './SearchBar';
import { ListSkeleton } from './Skeleton';

/** A result of `usePagedQuery`, or of any query whose data is a whole list. */
export interface ListQuery<Item> extends QueryResult<Item[]> {
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface PagedListProps<Item> {
  query: ListQuery<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  search?: SearchBarProps;
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** The shape of the first load. Defaults to a card of rows. */
  skeleton?: ReactNode;
  /** In a bottom sheet, the result of `useBottomSheetScrollableCreator`. It turns off the card look. */
  sheetScrollable?: FlashListProps<Item>['renderScrollComponent'];
}

const NO_MATCHES: EmptyStateProps = {
  icon: 'search-outline',
  tone: 'grey',
  title: 'No matches',
  message: 'Check the spelling or try another word.',
};

/** A virtualised card of rows with search, paging and refresh. Its `Screen` is not scrollable. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  empty,
  search,
  header,
  skeleton,
  sheetScrollable,
}: PagedListProps<Item>) {
  const bottomInset = useBottomInset();
  const refresh = useRefresh(query.refetch);
  const [isSearching, setIsSearching] = useState(false);
  const items = isAccessDenied(query.error) ? [] : (query.data ?? []);
  const hasStaleNotice = query.error !== null && query.error.kind !== 'offline';
  const isInSheet = sheetScrollable !== undefined;

  function handleSearch(text: string) {
    setIsSearching(text !== '');
    search?.onSearch(text);
  }

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage?.();
  }

  return (
    <View className="flex-1">
      {search && (
        <View className="px-4 pb-3">
          <SearchBar {...search} onSearch={handleSearch} />
        </View>
      )}
      <FlashList
        {...(sheetScrollable ? { renderScrollComponent: sheetScrollable } : refresh)}
        data={items}
        keyExtractor={getKey}
        CellRendererComponent={ListCell}
        onEndReached={handleEndReached}
        onEndReachedThreshold={1}
        // The default would keep a new first row out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomInset + 16 }}
        ListHeaderComponent={
          <View className={clsx('gap-3', (header || hasStaleNotice) && 'pb-3')}>
            {header}
            <QueryState query={query} skeleton={skeleton ?? <ListSkeleton isPlain={isInSheet} />}>
              {({ length }) =>
                length === 0 && <EmptyState {...(isSearching ? NO_MATCHES : empty)} />
              }
            </QueryState>
          </View>
        }
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <View className="pt-3">
              <ListSkeleton rowCount={1} isPlain={isInSheet} />
            </View>
          ) : null
        }
        renderItem={({ item, index }) => (
          <View
            className={clsx(
              'bg-surface',
              !isInSheet && 'px-4',
              index === 0 && 'rounded-t-card',
              index === items.length - 1 && 'rounded-b-card',
            )}
          >
            {index > 0 && <Divider />}
            {renderItem(item)}
          </View>
        )}
      />
    </View>
  );
}
