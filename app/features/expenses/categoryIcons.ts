import type { IconName } from '../../components';

const PRESET_ICONS = new Map<string, IconName>([
  ['Meals', 'restaurant-outline'],
  ['Transport', 'bus-outline'],
  ['Lodging', 'bed-outline'],
  ['Mileage', 'car-outline'],
  ['Supplies', 'cube-outline'],
]);

/** The icon of a preset category, or a tag for any other. */
export function getCategoryIcon(category: string): IconName {
  return PRESET_ICONS.get(category) ?? 'pricetag-outline';
}
