import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton, Screen, SegmentedControl } from '../../components';
import { useMember } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { hasPermission } from '../../utils/permissions';
import { MemberSheet } from '../organisation/components/MemberSheet';
import { Balances } from './components/Balances';
import { OwnLeave } from './components/OwnLeave';
import { TeamCalendar } from './components/TeamCalendar';

const VIEWS = [
  { value: 'mine', label: 'My leave' },
  { value: 'team', label: 'Team calendar' },
] as const;

/** The caller's leave and the team calendar, or the balances of the member with `memberId`. */
export function LeaveScreen({ navigation, route }: ScreenProps<'Leave'>) {
  const member = useMember();
  const queryClient = useQueryClient();
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('mine');
  const [selectedDate, setSelectedDate] = useState<string>();
  const [isMemberSheetOpen, setIsMemberSheetOpen] = useState(false);
  const { memberId, memberName } = route.params ?? {};
  const refetch = () => queryClient.invalidateQueries({ queryKey: ['requests'] });

  function openLeaveForm() {
    const date = view === 'team' ? selectedDate : undefined;
    navigation.navigate('RequestForm', {
      kind: 'leave',
      initialData: { start_date: date, end_date: date },
    });
  }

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
      footer={<Button label="Request leave" icon="add" onPress={openLeaveForm} />}
    >
      <View className="px-4 pb-3">
        <SegmentedControl options={VIEWS} value={view} onChange={setView} />
      </View>
      {view === 'mine' ? (
        <OwnLeave refetch={refetch} />
      ) : (
        <TeamCalendar selectedDate={selectedDate} onSelectDate={setSelectedDate} />
      )}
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
