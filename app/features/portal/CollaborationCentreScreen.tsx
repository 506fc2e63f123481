import { useState } from 'react';

import { QueryState, Screen, SearchBar } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { AttentionSections } from './components/AttentionSections';
import { SearchSections } from './components/SearchSections';
import { useAttention, useSearchResults } from './queries';

/** One search across the organisation. Until the member types, it shows what needs them. */
export function CollaborationCentreScreen({ route }: ScreenProps<'CollaborationCentre'>) {
  const [search, setSearch] = useState('');
  const attention = useAttention();
  const results = useSearchResults(search);

  return (
    <Screen title="Collaboration centre" onRefresh={search ? results.refetch : attention.refetch}>
      <SearchBar
        placeholder="Search people, work, chat"
        onSearch={setSearch}
        autoFocus={route.params?.shouldFocusSearch}
      />
      {search ? (
        <QueryState query={results}>{(data) => <SearchSections results={data} />}</QueryState>
      ) : (
        <QueryState query={attention}>
          {(data) => <AttentionSections attention={data} />}
        </QueryState>
      )}
    </Screen>
  );
}
