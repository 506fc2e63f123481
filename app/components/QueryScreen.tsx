import { useState, type ReactNode } from 'react';

import { isAccessDenied, NotAvailable, QueryState, type QueryResult } from './QueryState';
import { Screen } from './Screen';

interface QueryScreenProps<Data> {
  /** The title while there is no data. */
  title: string;
  query: QueryResult<Data>;
  /** Renders its own `Screen`. */
  children: (data: Data) => ReactNode;
}

/** Shows the loading or failure state of `query` until a form has its initial values. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>) {
  if (query.data !== undefined && !isAccessDenied(query.error)) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

interface ListItemScreenProps<Item> {
  title: string;
  query: QueryResult<Item[]>;
  id: string;
  children: (item: Item) => ReactNode;
}

/** A `QueryScreen` for the item with `id` in a list query. */
export function ListItemScreen<Item extends { id: string }>({
  title,
  query,
  id,
  children,
}: ListItemScreenProps<Item>) {
  // Archiving removes the item from the list while the screen is still closing.
  const [item, setItem] = useState<Item>();
  const listedItem = query.data?.find((candidate) => candidate.id === id);
  if (!item && listedItem) setItem(listedItem);

  return (
    <QueryScreen title={title} query={query}>
      {() =>
        item ? (
          children(item)
        ) : (
          <Screen title={title}>
            <NotAvailable />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
