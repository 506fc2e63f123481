import { MoneyField, TextField } from '../../../components';
import { useMoney } from '../../../hooks';
import { FieldPair } from '../../workflow/components/FieldPair';
import { parseThresholds, type Thresholds } from '../stepDrafts';

interface ThresholdFieldsProps {
  value: Thresholds;
  onChange: (changes: Partial<Thresholds>) => void;
  amountLabel: string;
  daysLabel: string;
  shouldShowErrors: boolean;
}

/** An optional amount and an optional number of days. */
export function ThresholdFields({
  value,
  onChange,
  amountLabel,
  daysLabel,
  shouldShowErrors,
}: ThresholdFieldsProps) {
  const { amount, dayCount } = parseThresholds(value, useMoney());
  return (
    <FieldPair>
      <MoneyField
        label={amountLabel}
        placeholder="None"
        value={value.amountText}
        error={shouldShowErrors ? amount.error : undefined}
        onChange={(amountText) => onChange({ amountText })}
      />
      <TextField
        label={daysLabel}
        placeholder="None"
        inputMode="decimal"
        value={value.daysText}
        error={shouldShowErrors ? dayCount.error : undefined}
        onChange={(daysText) => onChange({ daysText })}
      />
    </FieldPair>
  );
}
