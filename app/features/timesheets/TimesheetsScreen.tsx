import { useState } from 'react';
import { View } from 'react-native';

import {
  ChipRow,
  IconButton,
  isAccessDenied,
  NotAvailable,
  Notice,
  Screen,
  SearchToggle,
} from '../../components';
import { useFormat, useMember, useOrganisation } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { hasPermission } from '../../utils/permissions';
import { AdjustmentList } from './components/AdjustmentList';
import { ExceptionList } from './components/ExceptionList';
import { ExportButton } from './components/ExportButton';
import { LockButton } from './components/LockButton';
import { MemberList } from './components/MemberList';
import { PeriodPicker } from './components/PeriodPicker';
import { describeLock } from './describeLock';
import { formatPeriod, getPayrollPeriod, hasOverlap } from './period';
import { useExceptions, useLocks } from './queries';

const TITLE = 'Timesheets';

type TimesheetView = 'members' | 'exceptions' | 'adjustments';

/** Everyone's hours for a period, what to resolve first, and its lock and export. */
export function TimesheetsScreen({ navigation }: ScreenProps<'Timesheets'>) {
  const format = useFormat();
  const today = format.getToday();
  const isHr = hasPermission(useMember(), 'hr');
  const createdOn = format.toDate(useOrganisation().created_at);
  const [period, setPeriod] = useState(() => getPayrollPeriod(today, createdOn));
  const [view, setView] = useState<TimesheetView>('members');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const exceptions = useExceptions(period);
  const allLocks = useLocks().data;
  const locks = (allLocks ?? []).filter((lock) => !lock.unlocked_at && hasOverlap(lock, period));
  const exceptionCount = exceptions.data?.length ?? 0;
  const countLabel =
    exceptionCount > 0 ? ` ${exceptionCount}${exceptions.hasNextPage ? '+' : ''}` : '';
  const canChangeLock = isHr && allLocks && (locks.length > 0 || period.to < today);
  const views = [
    { value: 'members', label: 'People' },
    { value: 'exceptions', label: `Exceptions${countLabel}` },
    { value: 'adjustments', label: 'Adjustments' },
  ] as const;

  if (isAccessDenied(exceptions.error)) {
    return (
      <Screen title={TITLE}>
        <NotAvailable />
      </Screen>
    );
  }

  function handleSearchToggle(isOpen: boolean) {
    setIsSearchOpen(isOpen);
    setView('members');
  }

  const lockNotices =
    locks.length > 0 &&
    locks.map((lock) => (
      <Notice
        key={lock.id}
        icon="lock-closed-outline"
        message={
          lock.from <= period.from && lock.to >= period.to
            ? describeLock(lock, format)
            : `${formatPeriod(lock)}\n${describeLock(lock, format)}`
        }
      />
    ));
  const exceptionNotice = exceptionCount > 0 && (
    <Notice
      tone="amber"
      message="Some days have missing records or open requests."
      action={{ label: 'Resolve these first', onPress: () => setView('exceptions') }}
    />
  );

  return (
    <Screen
      title={TITLE}
      isScrollable={false}
      secondaryAction={<SearchToggle isOpen={isSearchOpen} onChange={handleSearchToggle} />}
      action={
        <IconButton
          icon="time-outline"
          label="Lock history"
          onPress={() => navigation.navigate('TimesheetLocks')}
        />
      }
      footer={
        <View className="flex-row gap-2">
          {canChangeLock && (
            <LockButton period={period} locks={locks} hasExceptions={exceptionCount > 0} />
          )}
          <ExportButton period={period} />
        </View>
      }
    >
      <View className="gap-2 px-4 pb-2">
        <PeriodPicker period={period} onChange={setPeriod} />
        {!isSearchOpen && <ChipRow options={views} value={view} onChange={setView} />}
      </View>
      {view === 'members' && (
        // The key clears the search when it closes.
        <MemberList
          key={String(isSearchOpen)}
          period={period}
          header={lockNotices || exceptionNotice}
          isSearchOpen={isSearchOpen}
        />
      )}
      {view === 'exceptions' && (
        <ExceptionList query={exceptions} header={lockNotices} hasLock={locks.length > 0} />
      )}
      {view === 'adjustments' && <AdjustmentList period={period} header={lockNotices} />}
    </Screen>
  );
}
