import { useState } from 'react';

import { SelectField, type FieldProps } from '../../../components';
import { useMember } from '../../../hooks';
import { describeDaysLeft } from '../describeLeave';
import { useLeaveBalances, useLeaveTypes } from '../queries';

interface LeaveTypeFieldProps extends FieldProps<string> {
  /** The year of the balances that the options show. */
  year: number;
  hint?: string;
}

/** A leave type's id. An empty value shows the default type, which the server then uses. */
export function LeaveTypeField({ value, year, ...field }: LeaveTypeFieldProps) {
  const [hasOpened, setHasOpened] = useState(false);
  const types = useLeaveTypes();
  const balances = useLeaveBalances(useMember().id, year, { enabled: hasOpened });
  const options = (types.data ?? []).map(({ id, name }) => {
    const balance = balances.data?.find(({ leave_type }) => leave_type.id === id);
    return { value: id, label: name, description: balance && describeDaysLeft(balance) };
  });

  return (
    <SelectField
      {...field}
      label="Leave type"
      value={value || (types.data?.find((type) => type.is_default)?.id ?? '')}
      options={options}
      query={types}
      onOpen={() => setHasOpened(true)}
    />
  );
}
