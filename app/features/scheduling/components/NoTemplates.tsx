import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../../components';
import { useMember } from '../../../hooks';

/** Says that there is no template to assign, and lets an admin add one. */
export function NoTemplates({ onLeave }: { onLeave?: () => void }) {
  const navigation = useNavigation();
  const isAdmin = useMember().role === 'admin';

  function openForm() {
    onLeave?.();
    navigation.navigate('ShiftTemplateForm');
  }

  return (
    <EmptyState
      icon="time-outline"
      title="No shift templates"
      message={`${isAdmin ? 'Add' : 'Ask an admin to add'} the hours that your team works.`}
      action={isAdmin ? { label: 'Add a template', onPress: openForm } : undefined}
    />
  );
}
