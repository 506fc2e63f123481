import { useNavigation } from '@react-navigation/native';

import type { ReportRow, ReportType } from '../../api/schema';

/** Returns a function that opens the records of a row's member, at their latest date in it. */
export function useOpenRecords(type: ReportType) {
  const navigation = useNavigation();

  return ({ member_id: memberId, name: memberName, last_date: date }: ReportRow) => {
    const member = { memberId, memberName };
    const openByType: Record<ReportType, () => void> = {
      attendance: () => navigation.navigate('Attendance', { ...member, month: date?.slice(0, 7) }),
      leave: () => navigation.navigate('Leave', member),
      field: () => navigation.navigate('Route', { ...member, date }),
      expenses: () => navigation.navigate('Expenses', member),
      tasks: () => navigation.navigate('MyTasks', member),
      pipeline: () => navigation.navigate('Sales', member),
    };
    openByType[type]();
  };
}
