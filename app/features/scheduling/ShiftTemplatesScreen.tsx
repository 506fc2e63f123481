import { Button, ListCard, ListRow, PagedList, Screen } from '../../components';
import { useNameSearch } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { TemplateRow } from './components/TemplateRow';
import { useShiftTemplates } from './queries';

/** The hours that managers can assign. */
export function ShiftTemplatesScreen({ navigation }: ScreenProps<'ShiftTemplates'>) {
  const query = useShiftTemplates();
  const list = useNameSearch(query, 'Search templates');

  return (
    <Screen
      title="Shift templates"
      isScrollable={false}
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
        header={
          <ListCard>
            <ListRow
              title="Minimum rest"
              subtitle="Hours off between shifts"
              icon="bed-outline"
              tone="grey"
              onPress={() => navigation.navigate('ScheduleSettings')}
            />
          </ListCard>
        }
        getKey={(template) => template.id}
        renderItem={(template) => (
          <TemplateRow
            template={template}
            templates={query.data ?? []}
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
