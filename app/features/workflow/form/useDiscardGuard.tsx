import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { Button, Dialog, Text } from '../../../components';

/**
 * Asks before a form with unsaved input closes. The screen renders `DiscardDialog`, and
 * calls `allowLeaving` before it closes itself.
 */
export function useDiscardGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const allowLeaving = () => void (isLeavingAllowed.current = true);
  const stay = () => setBlockedAction(undefined);

  function discard() {
    stay();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return { isAsking: blockedAction !== undefined, allowLeaving, stay, discard };
}

interface DiscardDialogProps {
  guard: ReturnType<typeof useDiscardGuard>;
  /** Omit when the input cannot be saved as a draft. */
  onSaveDraft?: () => void;
}

/** The question of `useDiscardGuard`. */
export function DiscardDialog({ guard, onSaveDraft }: DiscardDialogProps) {
  if (!guard.isAsking) return null;

  function handleSaveDraft() {
    guard.stay();
    onSaveDraft?.();
  }

  return (
    <Dialog title={onSaveDraft ? 'Save as a draft?' : 'Discard your changes?'} onClose={guard.stay}>
      <Text color="muted">
        {onSaveDraft
          ? 'You can finish it later from Requests.'
          : 'What you entered has not been saved.'}
      </Text>
      <View className="mt-3 gap-2">
        {onSaveDraft && <Button label="Save draft" onPress={handleSaveDraft} />}
        <Button label="Discard" variant="danger" onPress={guard.discard} />
        <Button label="Keep editing" variant="secondary" onPress={guard.stay} />
      </View>
    </Dialog>
  );
}
