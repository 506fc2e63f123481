import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import type { Request } from '../../api/schema';
import {
  Button,
  IconButton,
  PagedList,
  Screen,
  SectionHeader,
  SegmentedControl,
} from '../../components';
import { useMember } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { formatDateRange } from '../../utils/dateRange';
import { hasPermission } from '../../utils/permissions';
import { MemberSheet } from '../organisation/components/MemberSheet';
import { RequestRow } from '../workflow/components/RequestRow';
import { useRequests } from '../workflow/queries';
import { Balances } from './components/Balances';
import { TeamCalendar } from './components/TeamCalendar';

const VIEWS = [
  { value: 'mine', label: 'My leave' },
  { value: 'team', label: 'Team calendar' },
] as const;

function useRefetchLeave() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ['requests'] });
}

/** Always shows the dates, where `RequestRow` would show a pending request's approver. */
function LeaveRow({ request }: { request: Request }) {
  const { start_date, end_date } = request;
  return (
    <RequestRow
      request={request}
      subtitle={start_date && end_date && formatDateRange(start_date, end_date)}
    />
  );
}

function OwnLeave() {
  const member = useMember();
  const requests = useRequests({ view: 'mine', kinds: ['leave'] });
  const refetch = useRefetchLeave();
  // One failure state serves the whole screen, and its retry also reloads the balances.
  const hasFailed = requests.isError && !requests.data;

  return (
    <PagedList
      query={{ ...requests, refetch }}
      getKey={(request) => request.id}
      renderItem={(request) => <LeaveRow request={request} />}
      empty={{
        icon: 'sunny-outline',
        tone: 'violet',
        title: 'No leave yet',
        message: 'Request time off and follow it here.',
      }}
      header={
        !hasFailed && (
          <>
            <Balances memberId={member.id} />
            <SectionHeader title="Requests" />
          </>
        )
      }
    />
  );
}

/** The caller's leave and the team calendar, or the balances of the member with `memberId`. */
export function LeaveScreen({ navigation, route }: ScreenProps<'Leave'>) {
  const member = useMember();
  const refetch = useRefetchLeave();
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('mine');
  const [isMemberSheetOpen, setIsMemberSheetOpen] = useState(false);
  const { memberId, memberName } = route.params ?? {};

  if (memberId) {
    return (
      <Screen title={memberName ?? 'Leave'} onRefresh={refetch}>
        <Balances memberId={memberId} memberName={memberName} />
      </Screen>
    );
  }

  return (
    <Screen
      title="Leave"
      isScrollable={false}
      action={
        hasPermission(member, 'hr') && (
          <IconButton
            icon="people-outline"
            label="Members’ balances"
            onPress={() => setIsMemberSheetOpen(true)}
          />
        )
      }
      footer={
        <Button
          label="Request leave"
          icon="add"
          onPress={() => navigation.navigate('RequestForm', { kind: 'leave' })}
        />
      }
    >
      <View className="px-4 pb-3">
        <SegmentedControl options={VIEWS} value={view} onChange={setView} />
      </View>
      {view === 'mine' ? <OwnLeave /> : <TeamCalendar />}
      <MemberSheet
        title="Members’ balances"
        isOpen={isMemberSheetOpen}
        onClose={() => setIsMemberSheetOpen(false)}
        selectedIds={[]}
        onSelect={({ id, name }) => {
          setIsMemberSheetOpen(false);
          navigation.push('Leave', { memberId: id, memberName: name });
        }}
      />
    </Screen>
  );
}
