import { SelectField, type FieldProps, type LabelProps } from '../../../components';
import { useCustomerOptions } from '../useCustomerOptions';

interface CustomerFieldProps extends FieldProps<string>, LabelProps {
  /** The name of the initial value. */
  valueLabel?: string;
  /** Makes the field optional, and labels the empty value. */
  noneLabel?: string;
}

/** One customer's id, or '' for none. */
export function CustomerField({ noneLabel, ...field }: CustomerFieldProps) {
  const { options, ...source } = useCustomerOptions();
  return (
    <SelectField
      {...field}
      {...source}
      options={noneLabel ? [{ value: '', label: noneLabel }, ...options] : options}
    />
  );
}
