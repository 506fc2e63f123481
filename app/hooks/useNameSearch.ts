import { useState } from 'react';

import type { ListQuery } from '../components/PagedList';
import { matchesSearch } from '../utils/text';

const MAX_ROWS_WITHOUT_SEARCH = 8;

/** The `query` and `search` props of a `PagedList` that is fully loaded and searched by name. */
export function useNameSearch<Item extends { name: string }>(
  query: ListQuery<Item>,
  placeholder: string,
) {
  const [text, setText] = useState('');
  const isSearchable = text !== '' || (query.data?.length ?? 0) > MAX_ROWS_WITHOUT_SEARCH;
  return {
    query: { ...query, data: query.data?.filter(({ name }) => matchesSearch(name, text)) },
    search: isSearchable ? { placeholder, onSearch: setText } : undefined,
  };
}
