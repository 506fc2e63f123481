import { useState, type ReactNode } from 'react';

import { isAccessDenied, NotAvailable, QueryState, type QueryResult } from './QueryState';
import { Screen } from './Screen';
import { FormSkeleton } from './Skeleton';

interface QueryScreenProps<Data> {
  /** The title while there is no data. */
  title: string;
  query: QueryResult<Data>;
  /** The shape of the content. Defaults to a form. */
  skeleton?: ReactNode;
  /** Renders its own `Screen`. */
  children: (data: Data) => ReactNode;
}

/** Shows the loading or failure state of `query` until it has data. */
export function QueryScreen<Data>({
  title,
  query,
  skeleton = <FormSkeleton />,
  children,
}: QueryScreenProps<Data>) {
  if (query.data !== undefined && !isAccessDenied(query.error)) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query} skeleton={skeleton}>
        {() => null}
      </QueryState>
    </Screen>
  );
}

interface ListItemScreenProps<Item> extends Pick<
  QueryScreenProps<Item>,
  'title' | 'skeleton' | 'children'
> {
  query: QueryResult<Item[]>;
  id: string;
}

/** A `QueryScreen` for the item with `id` in a list query. */
export function ListItemScreen<Item extends { id: string }>({
  title,
  query,
  id,
  skeleton,
  children,
}: ListItemScreenProps<Item>) {
  // Archiving removes the item from the list while the screen is still closing.
  const [item, setItem] = useState<Item>();
  const listedItem = query.data?.find((candidate) => candidate.id === id);
  if (!item && listedItem) setItem(listedItem);

  return (
    <QueryScreen title={title} query={query} skeleton={skeleton}>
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
