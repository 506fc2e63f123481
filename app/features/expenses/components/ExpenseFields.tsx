import { useState } from 'react';

import type { ExpenseItemInput } from '../../../api/schema';
import {
  DateField,
  IconCircle,
  MoneyField,
  Notice,
  SelectField,
  TextField,
} from '../../../components';
import { useFormat, useMember, useMoney } from '../../../hooks';
import { PhotoField } from '../../files';
import { FieldPair } from '../../workflow/components/FieldPair';
import { getCategoryIcon } from '../categoryIcons';
import { INVALID_AMOUNT_MINOR, type ItemErrors } from '../claimItems';
import { isMileageCategory } from '../mileage';
import { useExpenseCategories } from '../queries';
import { RecordedRoutes } from './RecordedRoutes';

export interface ExpenseFieldsProps {
  item: ExpenseItemInput;
  errors: ItemErrors;
  isDuplicate: boolean;
  /** The track sessions of the claim's mileage items. */
  claimedSessionIds: string[];
  onChange: (item: ExpenseItemInput) => void;
}

/** The fields of an item whose amount is typed. */
export function ExpenseFields({
  item,
  errors,
  isDuplicate,
  claimedSessionIds,
  onChange,
}: ExpenseFieldsProps) {
  const money = useMoney();
  const member = useMember();
  const { getToday } = useFormat();
  const categories = useExpenseCategories();
  const [amountText, setAmountText] = useState(() =>
    item.amount_minor > 0 ? money.toInputText(item.amount_minor) : '',
  );
  const [isAmountTouched, setIsAmountTouched] = useState(false);
  const parseError = amountText.trim() ? money.parse(amountText).error : undefined;
  const requiresReceipt = categories.data?.find(
    ({ name }) => name === item.category,
  )?.requires_receipt;

  function handleAmountChange(text: string) {
    setAmountText(text);
    const amount_minor = text.trim() ? (money.parse(text).amountMinor ?? INVALID_AMOUNT_MINOR) : 0;
    onChange({ ...item, amount_minor });
  }

  return (
    <>
      <SelectField
        label="Category"
        value={item.category}
        valueLabel={item.category}
        error={errors.category}
        query={categories}
        options={(categories.data ?? []).map(({ name }) => ({
          value: name,
          label: name,
          leading: <IconCircle icon={getCategoryIcon(name)} />,
        }))}
        onChange={(category) => onChange({ ...item, category })}
      />
      {member.is_field && isMileageCategory(item.category) && item.date !== '' && (
        <RecordedRoutes
          date={item.date}
          excludedSessionIds={claimedSessionIds}
          onSelect={(mileageItem) => onChange({ ...item, ...mileageItem })}
        />
      )}
      <FieldPair>
        <MoneyField
          label="Amount"
          value={amountText}
          error={
            isAmountTouched || errors.amount_minor ? (parseError ?? errors.amount_minor) : undefined
          }
          onChange={handleAmountChange}
          onBlur={() => setIsAmountTouched(true)}
        />
        <DateField
          label="Date"
          dateStyle="medium"
          maximumDate={getToday()}
          value={item.date}
          error={errors.date}
          onChange={(date) => onChange({ ...item, date })}
        />
      </FieldPair>
      {isDuplicate && (
        <Notice
          tone="amber"
          icon="copy-outline"
          message="Another of your claims has the same date, category and amount. Your approver will see this too."
        />
      )}
      <PhotoField
        label={requiresReceipt ? 'Receipt' : 'Receipt (optional)'}
        value={item.receipt_file_id ?? null}
        error={errors.receipt_file_id}
        onChange={(fileId) => onChange({ ...item, receipt_file_id: fileId ?? undefined })}
      />
      <TextField
        label="Note (optional)"
        value={item.note ?? ''}
        error={errors.note}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChange={(note) => onChange({ ...item, note })}
      />
    </>
  );
}
