import { useState } from 'react';

import { PickerField, type FieldProps, type LabelProps } from './Field';
import { SelectSheet, type OptionSource, type SelectOption } from './SelectSheet';

interface SelectFieldProps<Value> extends FieldProps<Value>, LabelProps, OptionSource<Value> {
  placeholder?: string;
  /** The label of the initial value, in case `options` does not hold it. */
  valueLabel?: string;
  isDisabled?: boolean;
  /** Called when the sheet opens, so that `query` can stay disabled until then. */
  onOpen?: () => void;
}

/** One choice from a sheet. To offer "none", add an option whose value is null. */
export function SelectField<Value>({
  value,
  onChange,
  options,
  query,
  onSearch,
  valueLabel,
  onOpen,
  ...field
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  // A server search can remove the chosen option from `options`.
  const [chosenOption, setChosenOption] = useState<SelectOption<Value>>();
  const selectedOption = [...options, chosenOption].find(
    (option) => option && option.value === value,
  );

  function openSheet() {
    onOpen?.();
    setIsOpen(true);
  }

  function handleSelect(option: SelectOption<Value>) {
    setChosenOption(option);
    onChange(option.value);
  }

  return (
    <>
      <PickerField
        {...field}
        icon="chevron-down"
        valueLabel={selectedOption?.label ?? valueLabel}
        onPress={openSheet}
      />
      <SelectSheet
        title={field.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        value={value}
        options={options}
        query={query}
        onSearch={onSearch}
        onSelect={handleSelect}
      />
    </>
  );
}
