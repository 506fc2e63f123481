import { Button, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/format';
import { joinParts } from '../../utils/text';
import { TemplateList } from '../workflow/components/TemplateList';
import { isCustomKind } from '../workflow/kinds';
import { useFormTemplates } from '../workflow/queries';

/** The organisation's request forms. */
export function ModelCentreScreen({ navigation }: ScreenProps<'ModelCentre'>) {
  return (
    <Screen
      title="Model centre"
      isScrollable={false}
      footer={
        <Button label="New form" icon="add" onPress={() => navigation.navigate('FormBuilder')} />
      }
    >
      <TemplateList
        query={useFormTemplates()}
        getSubtitle={({ kind, fields, flow_name }) =>
          joinParts(
            isCustomKind(kind) ? formatCount(fields.length, 'field') : 'Built-in fields',
            flow_name,
          )
        }
        onSelect={({ id }) => navigation.navigate('FormBuilder', { templateId: id })}
      />
    </Screen>
  );
}
