import { useNavigation } from '@react-navigation/native';

import type { ReportRow, ReportType } from '../../api/schema';
import { useFormat, useMember } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { hasPermission } from '../../utils/permissions';
import type { ReportFilter } from './queries';

/** Returns a function that opens the records behind a row, at the end of the report's period. */
export function useOpenRecords({ type, to }: ReportFilter) {
  const navigation = useNavigation<ScreenProps<'Reports'>['navigation']>();
  const isFinance = hasPermission(useMember(), 'finance');
  const today = useFormat().getToday();
  const date = to < today ? to : today;

  return ({ member_id: memberId, name: memberName }: ReportRow) => {
    const member = { memberId, memberName };
    const openByType: Record<ReportType, () => void> = {
      attendance: () => navigation.navigate('Attendance', { ...member, month: date.slice(0, 7) }),
      leave: () => navigation.navigate('Leave', member),
      field: () => navigation.navigate('Route', { ...member, date }),
      expenses: () =>
        isFinance
          ? navigation.navigate('ToPay')
          : navigation.popTo('Tabs', { screen: 'Requests', params: { view: 'done' } }),
      tasks: () => navigation.navigate('Projects'),
      pipeline: () => navigation.navigate('Sales'),
    };
    openByType[type]();
  };
}
