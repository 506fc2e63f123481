import type { ResourceType } from '../../../api/schema';
import type { IconName } from '../../../components';
import type { Tone } from '../../../theme';

export const RESOURCE_TYPES: Record<ResourceType, { label: string; icon: IconName; tone: Tone }> = {
  room: { label: 'Room', icon: 'easel-outline', tone: 'blue' },
  vehicle: { label: 'Vehicle', icon: 'car-outline', tone: 'green' },
};
