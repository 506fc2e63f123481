import { CommonActions, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { RequestKind } from '../../api/schema';
import {
  Button,
  ChipRow,
  IconButton,
  PagedList,
  Screen,
  SegmentedControl,
  type EmptyStateProps,
} from '../../components';
import type { TabParams } from '../../navigation/types';
import { RequestRow } from './components/RequestRow';
import { usePendingApprovalCount, useRequests } from './queries';

const KIND_FILTERS: { value: string; label: string; kinds?: RequestKind[] }[] = [
  { value: 'all', label: 'All' },
  { value: 'leave', label: 'Leave', kinds: ['leave'] },
  { value: 'expenses', label: 'Expenses', kinds: ['expense'] },
  { value: 'time', label: 'Time', kinds: ['correction', 'overtime', 'swap'] },
  { value: 'other', label: 'Other', kinds: ['general', 'service'] },
];

const EMPTY_STATES = {
  to_approve: {
    icon: 'checkmark-done-outline',
    tone: 'green',
    title: 'Nothing pending',
    message: 'Requests that need your decision show here.',
  },
  mine: {
    icon: 'document-text-outline',
    title: 'No requests yet',
    message: 'Ask for leave, claim an expense or fix a clock record.',
  },
  done: {
    icon: 'file-tray-outline',
    tone: 'grey',
    title: 'No decisions yet',
    message: 'Requests that you approve, reject or return show here.',
  },
} satisfies Record<string, EmptyStateProps>;

/** The Requests tab: what the member has to approve, has asked for and has decided. */
export function RequestsScreen() {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<TabParams, 'Requests'>>();
  const pendingCount = usePendingApprovalCount();
  // Only the first known count chooses the list, so that a later change does not switch it.
  const [initialCount, setInitialCount] = useState(pendingCount);
  if (initialCount === undefined && pendingCount !== undefined) setInitialCount(pendingCount);
  const view = params?.view ?? (initialCount ? 'to_approve' : 'mine');
  const [filter, setFilter] = useState('all');
  const [search, setSearch] = useState<string>();
  const isSearchOpen = search !== undefined;
  const kinds = KIND_FILTERS.find(({ value }) => value === filter)?.kinds;
  const query = useRequests({ view, kinds, q: search || undefined });

  const openNewRequest = () => navigation.navigate('NewRequest');
  const getEmptyAction = () => {
    if (kinds) return { label: 'Show all', onPress: () => setFilter('all') };
    return view === 'mine' ? { label: 'New request', onPress: openNewRequest } : undefined;
  };

  return (
    <Screen
      title="Requests"
      hasLargeTitle
      isScrollable={false}
      action={
        <View className="flex-row gap-2">
          <IconButton
            icon={isSearchOpen ? 'close' : 'search-outline'}
            label={isSearchOpen ? 'Close search' : 'Search'}
            onPress={() => setSearch(isSearchOpen ? undefined : '')}
          />
          <Button label="New" icon="add" isCompact onPress={openNewRequest} />
        </View>
      }
    >
      <View className="gap-2 px-4 pb-2">
        <SegmentedControl
          options={[
            {
              value: 'to_approve',
              label: pendingCount ? `To approve ${pendingCount}` : 'To approve',
            },
            { value: 'mine', label: 'Mine' },
            { value: 'done', label: 'Done' },
          ]}
          value={view}
          onChange={(nextView) => navigation.dispatch(CommonActions.setParams({ view: nextView }))}
        />
        <ChipRow options={KIND_FILTERS} value={filter} onChange={setFilter} />
      </View>
      <PagedList
        key={String(isSearchOpen)}
        query={query}
        search={
          isSearchOpen
            ? { placeholder: 'Search requests', onSearch: setSearch, autoFocus: true }
            : undefined
        }
        getKey={(request) => request.id}
        // Every request to approve is pending, so its badge would only take room.
        renderItem={(request) => (
          <RequestRow request={request} status={view === 'to_approve' ? null : undefined} />
        )}
        empty={{
          ...EMPTY_STATES[view],
          ...(kinds && { title: 'None of this kind' }),
          action: getEmptyAction(),
        }}
      />
    </Screen>
  );
}
