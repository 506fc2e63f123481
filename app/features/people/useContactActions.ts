import type { Member } from '../../api/schema';
import type { IconName } from '../../components';
import { useIsOffline, useMember } from '../../hooks';
import { useOpenDirectThread } from '../chat/useOpenDirectThread';
import { callPhone, composeMail } from './contactLinks';

interface ContactAction {
  label: 'Call' | 'Message' | 'Email';
  icon: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Returns a function that lists the ways to reach a colleague. */
export function useContactActions() {
  const { id: ownId } = useMember();
  const isOffline = useIsOffline();
  const openThread = useOpenDirectThread();

  return ({ id, user_id, active, phone, email }: Member): ContactAction[] => {
    if (id === ownId || !active) return [];
    const actions: ContactAction[] = [];
    if (phone)
      actions.push({ label: 'Call', icon: 'call-outline', onPress: () => callPhone(phone) });
    if (user_id) {
      actions.push({
        label: 'Message',
        icon: 'chatbubble-outline',
        isDisabled: isOffline,
        onPress: () => void openThread.run(id),
      });
    }
    return [
      ...actions,
      { label: 'Email', icon: 'mail-outline', onPress: () => composeMail(email) },
    ];
  };
}
