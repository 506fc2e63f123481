import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  Button,
  FieldMessage,
  IconButton,
  ListCard,
  useConfirm,
  type FieldProps,
} from '../../../components';
import { ExpandableRow, type RowSummary } from './ExpandableRow';

interface OrderedListProps<Item> extends FieldProps<Item[]> {
  /** "field" or "step". */
  noun: string;
  maxCount: number;
  describeItem: (item: Item, index: number) => RowSummary;
  renderEditor: (item: Item, update: (changes: Partial<Item>) => void) => ReactNode;
  onAdd: () => void;
}

/** Rows that open in place to be edited, moved or removed. An appended item opens by itself. */
export function OrderedList<Item extends { id: string }>({
  value: items,
  onChange,
  error,
  noun,
  maxCount,
  describeItem,
  renderEditor,
  onAdd,
}: OrderedListProps<Item>) {
  const confirm = useConfirm();
  const [openId, setOpenId] = useState<string>();
  const [itemCount, setItemCount] = useState(items.length);
  if (items.length !== itemCount) {
    setItemCount(items.length);
    if (items.length > itemCount) setOpenId(items.at(-1)?.id);
  }

  function moveItem(item: Item, index: number) {
    const others = items.filter((other) => other !== item);
    onChange([...others.slice(0, index), item, ...others.slice(index)]);
  }

  function updateItem(item: Item, changes: Partial<Item>) {
    onChange(items.map((other) => (other === item ? { ...item, ...changes } : other)));
  }

  async function removeItem(item: Item) {
    const isConfirmed = await confirm({
      title: `Remove this ${noun}?`,
      message: 'Requests that are already submitted keep it.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) onChange(items.filter((other) => other !== item));
  }

  function renderItem(item: Item, index: number) {
    const isOpen = item.id === openId;
    return (
      <View key={item.id}>
        <ExpandableRow
          {...describeItem(item, index)}
          id={item.id}
          isOpen={isOpen}
          onOpenIdChange={setOpenId}
        />
        {isOpen && (
          <View className="gap-3 pb-3">
            {renderEditor(item, (changes) => updateItem(item, changes))}
            <View className="flex-row items-center">
              <IconButton
                icon="arrow-up"
                label="Move up"
                variant="plain"
                isDisabled={index === 0}
                onPress={() => moveItem(item, index - 1)}
              />
              <IconButton
                icon="arrow-down"
                label="Move down"
                variant="plain"
                isDisabled={index === items.length - 1}
                onPress={() => moveItem(item, index + 1)}
              />
              <View className="flex-1 items-end">
                <Button
                  label={`Remove ${noun}`}
                  variant="danger"
                  isCompact
                  onPress={() => removeItem(item)}
                />
              </View>
            </View>
          </View>
        )}
      </View>
    );
  }

  // An invalid row carries its own mark.
  const hasInvalidRow = items.some((item, index) => describeItem(item, index).isInvalid);
  const isFull = items.length >= maxCount;
  return (
    <>
      {items.length > 0 && <ListCard>{items.map(renderItem)}</ListCard>}
      <Button
        label={`Add a ${noun}`}
        icon="add"
        variant="secondary"
        isDisabled={isFull}
        onPress={onAdd}
      />
      <FieldMessage
        error={hasInvalidRow ? undefined : error}
        hint={isFull ? `You can have up to ${maxCount} ${noun}s.` : undefined}
      />
    </>
  );
}
