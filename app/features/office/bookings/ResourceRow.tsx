import type { Resource } from '../../../api/schema';
import { ListRow } from '../../../components';
import { RESOURCE_TYPES } from './resourceTypes';

/** A room or vehicle with its description. */
export function ResourceRow({ resource, onPress }: { resource: Resource; onPress?: () => void }) {
  const { icon, tone, label } = RESOURCE_TYPES[resource.type];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={resource.name}
      subtitle={resource.description || label}
      onPress={onPress}
    />
  );
}
