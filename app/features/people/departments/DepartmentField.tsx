import { SelectField, type FieldProps } from '../../../components';
import { useDepartments } from '../queries';

interface DepartmentFieldProps extends FieldProps<string | null> {
  /** The name of the initial value. */
  valueLabel?: string | null;
  /** Makes the field optional, and labels the null value. */
  noneLabel?: string;
}

/** A department's id, chosen from a sheet. */
export function DepartmentField({ valueLabel, noneLabel, ...field }: DepartmentFieldProps) {
  const query = useDepartments();
  const options = (query.data ?? []).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <SelectField
      {...field}
      label="Department"
      query={query}
      options={noneLabel ? [{ value: null, label: noneLabel }, ...options] : options}
      valueLabel={valueLabel ?? undefined}
    />
  );
}
