import { useState } from 'react';

import type { Resource } from '../../../api/schema';
import { Icon, IconCircle, SelectSheet } from '../../../components';
import { ResourceRow } from './ResourceRow';
import { RESOURCE_TYPES } from './resourceTypes';

interface ResourcePickerProps {
  resources: Resource[];
  resource: Resource;
  onChange: (resourceId: string) => void;
}

/** The row of `resource`. It opens a sheet of `resources` when there is a choice. */
export function ResourcePicker({ resources, resource, onChange }: ResourcePickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  if (resources.length < 2) return <ResourceRow resource={resource} />;
  return (
    <>
      <ResourceRow
        resource={resource}
        trailing={<Icon name="chevron-down" size={18} color="muted" />}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        title="Room or vehicle"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        value={resource.id}
        options={resources.map(({ id, name, description, type }) => ({
          value: id,
          label: name,
          description,
          leading: <IconCircle {...RESOURCE_TYPES[type]} />,
        }))}
        onSelect={({ value }) => onChange(value)}
      />
    </>
  );
}
