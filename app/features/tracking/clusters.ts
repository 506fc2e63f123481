import { getOffset, type Coordinates } from '../../utils/geo';

export type Cluster<Item> = [Item, ...Item[]];

/** Groups each item with the first earlier one within `radiusM` of it. */
export function clusterItems<Item extends { point: Coordinates }>(
  items: Item[],
  radiusM: number,
): Cluster<Item>[] {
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
