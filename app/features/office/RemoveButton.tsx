import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components';
import { useApiAction, useIsOffline } from '../../hooks';

interface RemoveButtonProps {
  label: string;
  /** What the confirmation says will happen. */
  message: string;
  successMessage: string;
  request: () => Promise<unknown>;
}

/** Removes the record of the current screen after a confirmation, and closes the screen. */
export function RemoveButton({ label, message, successMessage, request }: RemoveButtonProps) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const remove = useApiAction({
    request,
    confirmation: { title: `${label}?`, message, confirmLabel: label, isDestructive: true },
    successMessage,
    onSuccess: () => navigation.goBack(),
  });
  return (
    <Button
      label={label}
      variant="danger"
      isLoading={remove.isPending}
      isDisabled={isOffline}
      onPress={() => remove.run()}
    />
  );
}
