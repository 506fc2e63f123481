import { isMatch } from 'date-fns';
import { useState } from 'react';

import { Button, Dialog, Input } from '../../app/components';
import type { DateTimePickerProps } from '../../app/services/dateTimePicker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Takes the value as text, in an input labelled "Picker value". "Done" confirms it. */
export function DateTimePicker(props: DateTimePickerProps) {
  const [text, setText] = useState(props.value);
  const pattern = PATTERNS[props.mode];
  const isValid =
    text.length === pattern.length &&
    isMatch(text, pattern) &&
    text >= (props.minimumDate ?? text) &&
    text <= (props.maximumDate ?? text);

  return (
    <Dialog title={props.title} onClose={props.onCancel}>
      <Input
        aria-label="Picker value"
        placeholder={pattern}
        value={text}
        onChangeText={setText}
        isInvalid={!isValid}
      />
      <Button label="Done" isDisabled={!isValid} onPress={() => props.onConfirm(text)} />
      <Button label="Cancel" variant="secondary" onPress={props.onCancel} />
    </Dialog>
  );
}
