import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  Badge,
  Button,
  Icon,
  IconButton,
  ListCard,
  ListRow,
  useConfirm,
  type ListRowProps,
} from '../../../components';

interface OrderedListProps<Item> {
  items: Item[];
  onChange: (items: Item[]) => void;
  /** "field" or "step". */
  noun: string;
  describeItem: (item: Item, index: number) => ListRowProps;
  isInvalid: (item: Item) => boolean;
  renderEditor: (item: Item, update: (changes: Partial<Item>) => void) => ReactNode;
}

/** Rows that open in place to be edited, moved or removed. An appended item opens by itself. */
export function OrderedList<Item extends { id: string }>({
  items,
  onChange,
  noun,
  describeItem,
  isInvalid,
  renderEditor,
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

  if (items.length === 0) return null;
  return (
    <ListCard>
      {items.map((item, index) => {
        const isOpen = item.id === openId;
        return (
          <View key={item.id}>
            <ListRow
              {...describeItem(item, index)}
              trailing={
                isInvalid(item) && !isOpen ? (
                  <Badge label="Check" tone="red" />
                ) : (
                  <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
                )
              }
              onPress={() => setOpenId(isOpen ? undefined : item.id)}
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
      })}
    </ListCard>
  );
}
