import { useNavigation } from '@react-navigation/native';
import { array, object } from 'yup';

import type { WorkingDays } from '../../api/schema';
import {
  FieldMessage,
  ListCard,
  ListSkeleton,
  QueryScreen,
  Screen,
  SubmitButton,
  SwitchField,
  Text,
} from '../../components';
import { useApi, useApiForm } from '../../hooks';
import { formatWeekday, WEEKDAYS } from './days';
import { useWorkingDays } from './queries';

const TITLE = 'Working days';
const SCHEMA = object({ weekdays: array().min(1, 'Choose at least one working day') });

function WorkingDaysForm({ workingDays }: { workingDays: WorkingDays }) {
  const api = useApi();
  const navigation = useNavigation();
  const form = useApiForm({
    initialValues: workingDays,
    schema: SCHEMA,
    submit: (body) => api.put('/leave/working-days', { body }),
    successMessage: 'Working days saved',
    onSuccess: () => navigation.goBack(),
  });
  const { value, onChange, error } = form.bindField('weekdays');

  function setWorking(weekday: number, isWorking: boolean) {
    onChange(WEEKDAYS.filter((other) => (other === weekday ? isWorking : value.includes(other))));
  }

  return (
    <Screen title={TITLE} footer={<SubmitButton form={form} label="Save working days" />}>
      <Text color="muted">
        Leave is charged on these days. In a week with shifts, it is charged on the shift days
        instead.
      </Text>
      <ListCard>
        {WEEKDAYS.map((weekday) => (
          <SwitchField
            key={weekday}
            label={formatWeekday(weekday, 'fullWeekday')}
            value={value.includes(weekday)}
            onChange={(isWorking) => setWorking(weekday, isWorking)}
          />
        ))}
      </ListCard>
      <FieldMessage error={error} />
    </Screen>
  );
}

/** The weekdays that count as leave in a week without shifts. */
export function WorkingDaysScreen() {
  return (
    <QueryScreen
      title={TITLE}
      query={useWorkingDays()}
      skeleton={<ListSkeleton rowCount={WEEKDAYS.length} />}
    >
      {(workingDays) => <WorkingDaysForm workingDays={workingDays} />}
    </QueryScreen>
  );
}
