import { useState } from 'react';

import type { Holiday } from '../../api/schema';
import { Button, IconButton, ListRow, PagedList, Screen } from '../../components';
import { useApi, useApiAction, useFormat, useIsOffline } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { formatDate } from '../../utils/dates';
import { YearStepper } from './components/YearStepper';
import { getYear } from './days';
import { useYearHolidays } from './queries';

function HolidayRow({ holiday: { id, name, date } }: { holiday: Holiday }) {
  const api = useApi();
  const isOffline = useIsOffline();
  const remove = useApiAction({
    request: () => api.delete('/holidays/{id}', { path: { id } }),
    confirmation: {
      title: `Remove ${name}?`,
      message: 'Anyone with leave on that date is charged the day, unless it is their day off.',
      confirmLabel: 'Remove',
      isDestructive: true,
    },
    successMessage: 'Holiday removed',
  });
  return (
    <ListRow
      icon="flag-outline"
      title={name}
      subtitle={formatDate(date, 'long')}
      trailing={
        <IconButton
          icon="trash-outline"
          label={`Remove ${name}`}
          variant="plain"
          color="muted"
          isDisabled={isOffline || remove.isPending}
          onPress={() => remove.run()}
        />
      }
    />
  );
}

/** The holidays of a year. */
export function HolidaysScreen({ navigation }: ScreenProps<'Holidays'>) {
  const { getToday } = useFormat();
  const [year, setYear] = useState(() => getYear(getToday()));
  const holidays = useYearHolidays(year);

  return (
    <Screen
      title="Holidays"
      isScrollable={false}
      footer={
        <Button
          label="Add a holiday"
          icon="add"
          onPress={() => navigation.navigate('HolidayForm')}
        />
      }
    >
      <PagedList
        query={holidays}
        getKey={(holiday) => holiday.id}
        renderItem={(holiday) => <HolidayRow holiday={holiday} />}
        header={<YearStepper year={year} onChange={setYear} />}
        empty={{
          icon: 'flag-outline',
          title: `No holidays in ${year}`,
          message: 'Add the days off that everyone gets.',
        }}
      />
    </Screen>
  );
}
