import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Asks before a form with unsaved input closes. The screen renders `DiscardDialog`, and
 * calls `allowLeave` before it closes itself.
 */
export function useDiscardGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const allowLeave = () => void (isLeavingAllowed.current = true);
  const keepEditing = () => setBlockedAction(undefined);

  function discardChanges() {
    keepEditing();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return { isDialogOpen: blockedAction !== undefined, allowLeave, keepEditing, discardChanges };
}
