import { View } from 'react-native';

import { Button, FormSkeleton, QueryState } from '../../../components';
import type { MileageDraft } from '../mileage';
import { useMileageSettings } from '../queries';
import { ExpenseFields, type ExpenseFieldsProps } from './ExpenseFields';
import { MileageFields } from './MileageFields';

interface ItemEditorProps extends ExpenseFieldsProps {
  /** True while the receipt uploads or has failed to, when closing the editor would detach it. */
  isLocked: boolean;
  onRemove: () => void;
  onDone: () => void;
}

function MileageEditor(props: ExpenseFieldsProps & { mileage: MileageDraft }) {
  return (
    <QueryState query={useMileageSettings()} skeleton={<FormSkeleton />}>
      {(settings) => <MileageFields {...props} settings={settings} />}
    </QueryState>
  );
}

/** The fields of one item. Every change goes straight to the form, so a submit includes it. */
export function ItemEditor({ isLocked, onRemove, onDone, ...fields }: ItemEditorProps) {
  const { mileage } = fields.item;
  return (
    <View className="gap-3 py-4">
      {mileage ? <MileageEditor {...fields} mileage={mileage} /> : <ExpenseFields {...fields} />}
      <View className="flex-row flex-wrap justify-between gap-2">
        <Button
          label="Remove item"
          variant="danger"
          isCompact
          isDisabled={isLocked}
          onPress={onRemove}
        />
        <Button
          label="Done"
          icon="checkmark"
          variant="secondary"
          isCompact
          isDisabled={isLocked}
          onPress={onDone}
        />
      </View>
    </View>
  );
}
