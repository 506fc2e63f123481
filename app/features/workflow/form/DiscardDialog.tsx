import { View } from 'react-native';

import { Button, Dialog, Text } from '../../../components';
import type { useDiscardGuard } from './useDiscardGuard';

interface DiscardDialogProps {
  guard: ReturnType<typeof useDiscardGuard>;
  /** Omit when the input cannot be saved as a draft. */
  onSaveDraft?: () => void;
}

/** The confirmation dialog of `useDiscardGuard`. */
export function DiscardDialog({ guard, onSaveDraft }: DiscardDialogProps) {
  if (!guard.isDialogOpen) return null;

  function handleSaveDraft() {
    guard.keepEditing();
    onSaveDraft?.();
  }

  return (
    <Dialog
      title={onSaveDraft ? 'Save as a draft?' : 'Discard your changes?'}
      onClose={guard.keepEditing}
    >
      <Text color="muted">
        {onSaveDraft
          ? 'You can finish it later from Requests.'
          : 'What you entered has not been saved.'}
      </Text>
      <View className="mt-3 gap-2">
        {onSaveDraft && <Button label="Save draft" onPress={handleSaveDraft} />}
        <Button label="Discard" variant="danger" onPress={guard.discardChanges} />
        <Button label="Keep editing" variant="secondary" onPress={guard.keepEditing} />
      </View>
    </Dialog>
  );
}
