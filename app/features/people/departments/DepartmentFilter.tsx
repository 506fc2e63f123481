import type { Department } from '../../../api/schema';
import { ChipRow, SelectField, type FieldProps } from '../../../components';

/** More departments than this are chosen from a searchable sheet. */
const MAX_CHIP_COUNT = 12;

/** Chooses a department's id, or the empty string for everyone. */
export function DepartmentFilter({
  departments,
  ...field
}: FieldProps<string> & { departments: Department[] }) {
  const options = [
    { value: '', label: 'Everyone' },
    ...departments.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return departments.length > MAX_CHIP_COUNT ? (
    <SelectField {...field} label="Department" options={options} />
  ) : (
    <ChipRow {...field} options={options} />
  );
}
