import { useState } from 'react';

import type { ExpenseItemInput } from '../../../api/schema';
import {
  Button,
  FieldMessage,
  ListCard,
  SectionHeader,
  Text,
  TextField,
  useConfirm,
} from '../../../components';
import { useFormat, useMoney, usePendingUpload } from '../../../hooks';
import { formatCount } from '../../../utils/format';
import { joinParts } from '../../../utils/text';
import { ProjectField } from '../../projects/components/ProjectField';
import { CustomerField } from '../../sales/components/CustomerField';
import type { KindFormProps } from '../../workflow/kindDefinition';
import {
  createBlankItem,
  getFirstError,
  isBlankItem,
  MAX_ITEM_COUNT,
  selectItemErrors,
  sumItems,
  trimItems,
  validateItem,
} from '../claimItems';
import { ItemEditor } from './ItemEditor';
import { ItemRow } from './ItemRow';
import { TotalRow } from './TotalRow';

const REMOVE_CONFIRMATION = {
  title: 'Remove this item?',
  message: 'It will no longer be part of the claim.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

/** A claim's title, items, customer and project. One item at a time is open in the editor. */
export function ClaimFields({ preview, labels, bindText, bindValue, bindItems }: KindFormProps) {
  const money = useMoney();
  const confirm = useConfirm();
  const { getToday } = useFormat();
  const hasPendingReceipt = usePendingUpload() !== undefined;
  const { value: items, onChange, error, nestedErrors } = bindItems();
  const enteredItems = trimItems(items);
  const [openIndex, setOpenIndex] = useState<number | undefined>(enteredItems.length);
  // The item that failed to close. Until then, or a submit, an unfinished item is not an error.
  const [checkedIndex, setCheckedIndex] = useState<number>();

  function getErrors(item: ExpenseItemInput, index: number) {
    const submitErrors = selectItemErrors(nestedErrors, index);
    if (index === openIndex && index !== checkedIndex && !error) return submitErrors;
    return {
      ...selectItemErrors(preview?.fields ?? {}, index),
      ...submitErrors,
      ...validateItem(item, money),
    };
  }

  /** Opens the item at `nextIndex`, or none. Returns false if the open item is invalid. */
  function moveEditor(nextIndex?: number): boolean {
    const openItem = openIndex === undefined ? undefined : enteredItems[openIndex];
    const isValid = !openItem || !getFirstError(validateItem(openItem, money));
    setCheckedIndex(isValid ? undefined : openIndex);
    if (isValid) setOpenIndex(nextIndex);
    return isValid;
  }

  function addItem() {
    if (!moveEditor(enteredItems.length)) return;
    onChange([...enteredItems, createBlankItem(enteredItems.at(-1)?.date || getToday())]);
  }

  async function removeItem(item: ExpenseItemInput) {
    if (!isBlankItem(item) && !(await confirm(REMOVE_CONFIRMATION))) return;
    setOpenIndex(undefined);
    setCheckedIndex(undefined);
    onChange(items.filter((other) => other !== item));
  }

  function renderItem(item: ExpenseItemInput, index: number) {
    const errors = getErrors(item, index);
    const isDuplicate = preview?.duplicate_item_indexes.includes(index) ?? false;
    if (index !== openIndex) {
      return (
        <ItemRow
          key={index}
          item={item}
          index={index}
          isDuplicate={isDuplicate}
          error={getFirstError(errors)}
          onEdit={hasPendingReceipt ? undefined : setOpenIndex}
        />
      );
    }
    return (
      <ItemEditor
        key={index}
        item={item}
        errors={errors}
        isDuplicate={isDuplicate}
        claimedSessionIds={items.flatMap(({ mileage }) => mileage?.session_id ?? [])}
        isLocked={hasPendingReceipt}
        onChange={(changedItem) =>
          onChange(items.map((other) => (other === item ? changedItem : other)))
        }
        onRemove={() => removeItem(item)}
        onDone={() => moveEditor()}
      />
    );
  }

  const customer = bindText('customer_id');
  const project = bindText('project_id');
  const visibleItems = openIndex === enteredItems.length ? items : enteredItems;
  return (
    <>
      <TextField {...bindText('title')} label="Title (optional)" placeholder="Client visit" />
      <SectionHeader title="Items" />
      {visibleItems.length > 0 && <ListCard>{visibleItems.map(renderItem)}</ListCard>}
      <FieldMessage error={error} />
      {enteredItems.length < MAX_ITEM_COUNT ? (
        <Button
          label="Add item"
          icon="add"
          variant="secondary"
          isDisabled={hasPendingReceipt}
          onPress={addItem}
        />
      ) : (
        <Text variant="secondary">{`A claim holds up to ${MAX_ITEM_COUNT} items. Start another for the rest.`}</Text>
      )}
      <CustomerField
        {...customer}
        label="Customer (optional)"
        valueLabel={labels?.[customer.value]}
        noneLabel="No customer"
      />
      <ProjectField
        {...project}
        label="Project (optional)"
        valueLabel={labels?.[project.value]}
        noneLabel="No project"
        onChange={bindValue('project_id').onChange}
      />
    </>
  );
}

/** The total of the form's items, including the one being typed. */
export function ClaimFooter({ content }: KindFormProps) {
  const items = trimItems(content.items);
  return (
    <TotalRow
      label={joinParts('Total', items.length > 0 && formatCount(items.length, 'item'))}
      totalMinor={sumItems(items)}
    />
  );
}
