import type { Resource } from '../../../api/schema';
import { ListRow, type ListRowProps } from '../../../components';
import { RESOURCE_TYPES } from './resourceTypes';

type ResourceRowProps = { resource: Resource } & Pick<ListRowProps, 'trailing' | 'onPress'>;

/** A room or vehicle with its description. */
export function ResourceRow({ resource, ...row }: ResourceRowProps) {
  const { icon, tone, label } = RESOURCE_TYPES[resource.type];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={resource.name}
      subtitle={resource.description || label}
      {...row}
    />
  );
}
