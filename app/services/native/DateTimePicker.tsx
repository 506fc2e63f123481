import NativePicker from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Button, Dialog } from '../../components';
import { useStableCallback } from '../../hooks';
import { useTheme } from '../../theme';
import type { DateTimePickerProps } from '../dateTimePicker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
/** A date without a daylight-saving change, so that every time of day exists on it. */
const REFERENCE_DATE = new Date(2001, 0, 10);

const parseDate = (date?: string) =>
  date ? parse(date, PATTERNS.date, REFERENCE_DATE) : undefined;

/** Android's dialog, or the iOS picker in a dialog. Values stay in wall-clock terms throughout. */
export function DateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { scheme } = useTheme();
  const [selection, setSelection] = useState(() => parse(value, PATTERNS[mode], REFERENCE_DATE));
  // Android reopens its dialog when a callback changes identity.
  const onDismiss = useStableCallback(onCancel);
  const onValueChange = useStableCallback((_event: unknown, date: Date) =>
    Platform.OS === 'android' ? onConfirm(format(date, PATTERNS[mode])) : setSelection(date),
  );
  const [dateLimits] = useState(() => ({
    minimumDate: parseDate(minimumDate),
    maximumDate: parseDate(maximumDate),
  }));
  const pickerProps = { ...dateLimits, mode, onDismiss, onValueChange };

  if (Platform.OS === 'android') {
    return (
      <NativePicker
        {...pickerProps}
        value={selection}
        is24Hour={getCalendars()[0].uses24hourClock ?? undefined}
      />
    );
  }
  return (
    <Dialog title={title} onClose={onCancel}>
      <NativePicker
        {...pickerProps}
        value={selection}
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={scheme}
        style={{ alignSelf: 'center' }}
      />
      <Button label="Done" onPress={() => onConfirm(format(selection, PATTERNS[mode]))} />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}
