import { useState } from 'react';

import type { Bounds } from '../../utils/geo';

/** Holds the first non-null `bounds` of each `key`, so that new data does not move the camera. */
export function useStableBounds(bounds: Bounds | null, key: string): Bounds | null {
  const [held, setHeld] = useState({ bounds, key });
  if (bounds && (key !== held.key || !held.bounds)) setHeld({ bounds, key });
  return held.bounds;
}
