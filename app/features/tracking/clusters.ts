import { getOffset, type Coordinates } from '../../utils/geo';

/** A marker's diameter plus a margin, in screen points. */
const CLUSTER_RADIUS = 44;

export type Cluster<Item> = [Item, ...Item[]];

/** Groups each item with the first earlier one that its marker would overlap at this scale. */
export function clusterItems<Item extends { point: Coordinates }>(
  items: Item[],
  metresPerPoint: number,
): Cluster<Item>[] {
  const radiusM = CLUSTER_RADIUS * metresPerPoint;
  const clusters: Cluster<Item>[] = [];
  for (const item of items) {
    const cluster = clusters.find(([anchor]) => {
      const { x, y } = getOffset(anchor.point, item.point);
      return Math.hypot(x, y) <= radiusM;
    });
    if (cluster) cluster.push(item);
    else clusters.push([item]);
  }
  return clusters;
}
