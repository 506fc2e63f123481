import { useState } from 'react';

import { Avatar, SelectField, type FieldProps, type LabelProps } from '../../../components';
import { useCustomers } from '../queries';

interface CustomerFieldProps extends FieldProps<string>, LabelProps {
  /** The name of the initial value. */
  valueLabel?: string;
  /** Makes the field optional, and labels the empty value. */
  noneLabel?: string;
}

/** The props of a select that searches the customers on the server. */
export function useCustomerOptions() {
  const [search, setSearch] = useState('');
  const query = useCustomers({ q: search || undefined });
  const options = (query.data ?? []).map(({ id, name, address }) => ({
    value: id,
    label: name,
    description: address,
    leading: <Avatar name={name} />,
  }));
  return { query, options, onSearch: setSearch };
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
