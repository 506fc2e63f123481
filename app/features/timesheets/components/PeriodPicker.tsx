import { useState } from 'react';
import { View } from 'react-native';

import { Button, ChipRow, DateField, IconButton, PeriodStepper, Sheet } from '../../../components';
import { useFormat } from '../../../hooks';
import {
  formatPeriod,
  getRelativeMonthPeriod,
  listPresetPeriods,
  validatePeriod,
  type Period,
} from '../period';

interface PeriodPickerProps {
  period: Period;
  onChange: (period: Period) => void;
}

function RangeFields({ period, onChange }: PeriodPickerProps) {
  const [draft, setDraft] = useState(period);
  const error = validatePeriod(draft);
  const presets = listPresetPeriods(useFormat().getToday());
  const draftPreset = presets.find(({ from, to }) => from === draft.from && to === draft.to);

  function handlePresetChange(label: string) {
    const preset = presets.find((candidate) => candidate.label === label);
    if (preset) setDraft({ from: preset.from, to: preset.to });
  }

  return (
    <>
      <ChipRow
        options={presets.map(({ label }) => ({ value: label, label }))}
        value={draftPreset?.label ?? ''}
        onChange={handlePresetChange}
      />
      <DateField
        label="First day"
        value={draft.from}
        onChange={(from) => setDraft({ ...draft, from })}
      />
      <DateField
        label="Last day"
        value={draft.to}
        error={error}
        onChange={(to) => setDraft({ ...draft, to })}
      />
      <Button
        label="Show these dates"
        isDisabled={Boolean(error)}
        onPress={() => onChange(draft)}
      />
    </>
  );
}

/** Steps through whole months, or takes any range of dates. */
export function PeriodPicker({ period, onChange }: PeriodPickerProps) {
  const today = useFormat().getToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleRangeChange(range: Period) {
    setIsSheetOpen(false);
    onChange(range);
  }

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 rounded-full bg-surface">
        <PeriodStepper
          unit="month"
          label={formatPeriod(period)}
          isLast={period.from.slice(0, 7) >= today.slice(0, 7)}
          onStep={(offset) => onChange(getRelativeMonthPeriod(period.from, offset))}
        />
      </View>
      <IconButton
        icon="calendar-outline"
        label="Choose dates"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title="Choose dates" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <RangeFields period={period} onChange={handleRangeChange} />
      </Sheet>
    </View>
  );
}
