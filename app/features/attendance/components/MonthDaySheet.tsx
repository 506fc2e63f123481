import { useNavigation } from '@react-navigation/native';

import type { AttendanceDay } from '../../../api/schema';
import { Button } from '../../../components';
import { useFormat, useMember } from '../../../hooks';
import { useOpenDirectThread } from '../../chat/useOpenDirectThread';
import { hasMissingRecord } from '../describeDay';
import { getExtraMinutes } from '../expectedTime';
import { canViewRoute } from '../routeAccess';
import { DaySheet, type DaySheetProps } from './DaySheet';
import { MemberCorrectionAction } from './MemberCorrectionAction';

interface MonthDaySheetProps extends DaySheetProps {
  memberId: string;
  onCorrect: (day: AttendanceDay) => void;
}

/** A day of the Attendance screen, with the actions that the caller may take on it. */
export function MonthDaySheet({ memberId, onCorrect, ...sheet }: MonthDaySheetProps) {
  const { day, memberName, onClose } = sheet;
  const navigation = useNavigation();
  const caller = useMember();
  const today = useFormat().getToday();
  const openThread = useOpenDirectThread();
  const isOwn = memberId === caller.id;
  const extraMinutes = getExtraMinutes(day);

  function openOvertime() {
    onClose();
    navigation.navigate('RequestForm', {
      kind: 'overtime',
      initialData: { date: day.date, minutes: extraMinutes },
    });
  }

  function openRoute() {
    onClose();
    navigation.navigate('Route', { memberId, memberName, date: day.date });
  }

  function messageMember() {
    onClose();
    void openThread.run(memberId);
  }

  return (
    <DaySheet {...sheet}>
      {isOwn && day.date <= today && (
        <Button
          label="Request a correction"
          icon="create-outline"
          variant={hasMissingRecord(day) ? 'primary' : 'secondary'}
          onPress={() => onCorrect(day)}
        />
      )}
      {isOwn && !day.overtime_min && extraMinutes > 0 && (
        <Button
          label="Request overtime"
          icon="hourglass-outline"
          variant="secondary"
          onPress={openOvertime}
        />
      )}
      {!isOwn && day.date <= today && (
        <MemberCorrectionAction
          day={day}
          memberId={memberId}
          onCorrect={() => onCorrect(day)}
          onMessage={messageMember}
        />
      )}
      {canViewRoute(caller, memberId, day) && (
        <Button label="View route" icon="map-outline" variant="secondary" onPress={openRoute} />
      )}
    </DaySheet>
  );
}
