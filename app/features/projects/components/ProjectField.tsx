import { useState } from 'react';

import { SelectField, type FieldProps, type LabelProps } from '../../../components';
import { useProjects } from '../queries';

interface ProjectFieldProps extends FieldProps<string | null>, LabelProps {
  /** The name of the initial value. */
  valueLabel?: string | null;
  /** Makes the field optional, and labels the null value. */
  noneLabel?: string;
}

/** One active project's id, chosen from a searchable sheet. It sends no request until it opens. */
export function ProjectField({ valueLabel, noneLabel, ...field }: ProjectFieldProps) {
  const [search, setSearch] = useState('');
  const [hasOpened, setHasOpened] = useState(false);
  const projects = useProjects('active', search, { enabled: hasOpened });
  const noneOptions = noneLabel && search === '' ? [{ value: null, label: noneLabel }] : [];
  const projectOptions = (projects.data ?? []).map(({ id, name }) => ({ value: id, label: name }));

  return (
    <SelectField<string | null>
      {...field}
      valueLabel={field.value ? (valueLabel ?? undefined) : noneLabel}
      options={[...noneOptions, ...projectOptions]}
      query={projects}
      onOpen={() => setHasOpened(true)}
      onSearch={setSearch}
    />
  );
}
