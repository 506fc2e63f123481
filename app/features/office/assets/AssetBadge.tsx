import type { Asset } from '../../../api/schema';
import { Badge } from '../../../components';

/** Whether someone holds `asset`. */
export function AssetBadge({ asset }: { asset: Asset }) {
  return asset.holder ? (
    <Badge label="Issued" tone="blue" />
  ) : (
    <Badge label="Available" tone="green" />
  );
}
