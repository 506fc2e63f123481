import { getLocales } from 'expo-localization';
import { useState } from 'react';

import type { ExpenseItemInput, MileageSettings } from '../../../api/schema';
import { DetailRow, Text, TextField } from '../../../components';
import { useMoney } from '../../../hooks';
import { formatDate } from '../../../utils/dates';
import { parseNumber } from '../../workflow/form/parseNumber';
import type { ItemErrors } from '../claimItems';
import {
  computeMileageAmount,
  convertFromMetres,
  convertToMetres,
  exceedsRecordedDistance,
  formatDistanceInUnit,
  type MileageDraft,
} from '../mileage';

interface MileageFieldsProps {
  item: ExpenseItemInput;
  mileage: MileageDraft;
  settings: MileageSettings;
  errors: ItemErrors;
  onChange: (item: ExpenseItemInput) => void;
}

/** The distance of a mileage item, and the reason if it exceeds the recorded one. */
export function MileageFields({ item, mileage, settings, errors, onChange }: MileageFieldsProps) {
  const money = useMoney();
  const { unit } = settings;
  const { recorded_distance_m: recordedM } = mileage;
  const roundDistance = (metres: number) => Number(convertFromMetres(metres, unit).toFixed(1));
  const [distanceText, setDistanceText] = useState(() =>
    String(roundDistance(mileage.distance_m)).replace('.', getLocales()[0].decimalSeparator ?? '.'),
  );

  function handleDistanceChange(text: string) {
    setDistanceText(text);
    const distance = Math.max(0, parseNumber(text).value ?? 0);
    // The recorded distance is shown rounded, so typing it back is not an increase.
    const distance_m =
      recordedM !== undefined && distance === roundDistance(recordedM)
        ? recordedM
        : Math.round(convertToMetres(distance, unit));
    onChange({
      ...item,
      amount_minor: computeMileageAmount(distance_m, settings),
      mileage: { ...mileage, distance_m },
    });
  }

  return (
    <>
      <TextField
        label="Distance"
        inputMode="decimal"
        value={distanceText}
        onChange={handleDistanceChange}
        error={errors['mileage.distance_m'] ?? errors['mileage.session_id']}
        hint={
          recordedM === undefined
            ? undefined
            : `Your route recorded ${formatDistanceInUnit(recordedM, unit)}.`
        }
        trailing={
          <Text variant="label" color="muted" className="pr-3.5">
            {unit}
          </Text>
        }
      />
      {(exceedsRecordedDistance(mileage) || mileage.reason || errors['mileage.reason']) && (
        <TextField
          label="Why is it further?"
          value={mileage.reason ?? ''}
          error={errors['mileage.reason']}
          hint="Your approver sees this beside your route."
          onChange={(reason) => onChange({ ...item, mileage: { ...mileage, reason } })}
        />
      )}
      <DetailRow label="Date" value={formatDate(item.date, 'full')} />
      <DetailRow label="Amount" value={money.format(item.amount_minor)} />
    </>
  );
}
