import { useNavigation } from '@react-navigation/native';

import { useApiAction } from '../hooks/useApiAction';
import { useIsOffline } from '../hooks/useIsOffline';
import { Button } from './Button';

const PAST_TENSES = { Archive: 'archived', Delete: 'deleted' };

interface RemoveButtonProps {
  verb: keyof typeof PAST_TENSES;
  /** What the record is called, in lower case, such as "leave type". */
  noun: string;
  /** What the confirmation says will happen. */
  message: string;
  request: () => Promise<unknown>;
  /** The screen's `useApiForm`, which then closes without asking about unsaved input. */
  form?: { allowLeave: () => void };
}

/** Removes the record of the current screen after a confirmation, and closes the screen. */
export function RemoveButton({ verb, noun, message, request, form }: RemoveButtonProps) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const remove = useApiAction({
    request,
    confirmation: {
      title: `${verb} this ${noun}?`,
      message,
      confirmLabel: verb,
      isDestructive: true,
    },
    successMessage: `${noun.charAt(0).toUpperCase()}${noun.slice(1)} ${PAST_TENSES[verb]}`,
    onSuccess: () => {
      form?.allowLeave();
      navigation.goBack();
    },
  });
  return (
    <Button
      label={`${verb} ${noun}`}
      variant="danger"
      isLoading={remove.isPending}
      isDisabled={isOffline}
      onPress={() => remove.run()}
    />
  );
}
