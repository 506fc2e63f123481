import { Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { TemplateList } from './components/TemplateList';
import { useFormTemplates } from './queries';

/** The forms that a member can submit. */
export function NewRequestScreen({ navigation }: ScreenProps<'NewRequest'>) {
  return (
    <Screen title="New request" isScrollable={false}>
      <TemplateList
        query={useFormTemplates()}
        onSelect={({ id }) => navigation.replace('RequestForm', { templateId: id })}
      />
    </Screen>
  );
}
