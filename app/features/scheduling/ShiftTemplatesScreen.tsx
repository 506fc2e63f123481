import { Button, IconButton, PagedList, Screen } from '../../components';
import { useNameSearch } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { TemplateRow } from './components/TemplateRow';
import { useShiftTemplates } from './queries';

/** The hours that managers can assign. */
export function ShiftTemplatesScreen({ navigation }: ScreenProps<'ShiftTemplates'>) {
  const list = useNameSearch(useShiftTemplates(), 'Search templates');

  return (
    <Screen
      title="Shift templates"
      isScrollable={false}
      action={
        <IconButton
          icon="bed-outline"
          label="Minimum rest"
          onPress={() => navigation.navigate('ScheduleSettings')}
        />
      }
      footer={
        <Button
          label="Add a template"
          icon="add"
          onPress={() => navigation.navigate('ShiftTemplateForm')}
        />
      }
    >
      <PagedList
        {...list}
        getKey={(template) => template.id}
        renderItem={(template) => (
          <TemplateRow
            template={template}
            onPress={() => navigation.navigate('ShiftTemplateForm', { templateId: template.id })}
          />
        )}
        empty={{
          icon: 'time-outline',
          title: 'No shift templates',
          message: 'Add the hours that your team works.',
        }}
      />
    </Screen>
  );
}
