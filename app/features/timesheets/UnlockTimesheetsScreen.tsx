import { useNavigation } from '@react-navigation/native';
import { object, string } from 'yup';

import type { TimesheetLock } from '../../api/schema';
import {
  ListCard,
  ListItemScreen,
  ListRow,
  Notice,
  Screen,
  SubmitButton,
  TextField,
} from '../../components';
import { useApi, useApiForm, useFormat } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { describeLock } from './describeLock';
import { formatPeriod } from './period';
import { useLocks } from './queries';

const TITLE = 'Unlock period';
const SCHEMA = object({ reason: string().trim().required('Say why you are unlocking it') });

function UnlockForm({ lock }: { lock: TimesheetLock }) {
  const api = useApi();
  const format = useFormat();
  const navigation = useNavigation();
  const form = useApiForm({
    initialValues: { reason: '' },
    schema: SCHEMA,
    submit: (body) => api.post('/timesheets/locks/{id}/unlock', { path: { id: lock.id }, body }),
    successMessage: 'Period unlocked',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen title={TITLE} footer={<SubmitButton form={form} label="Unlock period" />}>
      <ListCard>
        <ListRow
          icon="lock-closed-outline"
          title={formatPeriod(lock)}
          subtitle={describeLock(lock, format)}
        />
      </ListCard>
      <Notice
        tone="amber"
        message="Unlocking brings every adjustment into the figures, so they may differ from what you exported."
      />
      <TextField
        {...form.bindField('reason')}
        label="Reason"
        hint="It is kept in the lock history."
        multiline
      />
    </Screen>
  );
}

/** Releases a lock, with a reason. */
export function UnlockTimesheetsScreen({ route }: ScreenProps<'UnlockTimesheets'>) {
  return (
    <ListItemScreen title={TITLE} query={useLocks()} id={route.params.lockId}>
      {(lock) => <UnlockForm lock={lock} />}
    </ListItemScreen>
  );
}
