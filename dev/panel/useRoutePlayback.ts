import { useEffect, useState } from 'react';

import { applyOffset } from '../../app/utils/geo';
import type { FakeLocation } from '../services/location';

const STEP_INTERVAL_MS = 1_000;
/** Over the 100 m that makes a track point, and under the speed that the server rejects. */
const STEP_M = 105;
const EAST = { x: STEP_M, y: 0 };
const NORTH = { x: 0, y: STEP_M };
const SOUTH = { x: 0, y: -STEP_M };
const STEPS = [EAST, EAST, NORTH, NORTH, NORTH, EAST, EAST, EAST, SOUTH, SOUTH, EAST, EAST];

/** Moves the fake phone one step a second along a short route from its position. */
export function useRoutePlayback(location: FakeLocation) {
  const [stepIndex, setStepIndex] = useState(STEPS.length);
  const step = STEPS[stepIndex];

  useEffect(() => {
    if (!step) return;
    const timer = setTimeout(() => {
      const position = location.getPosition();
      if (position) void location.setPosition(applyOffset(position, step));
      setStepIndex(stepIndex + 1);
    }, STEP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [location, step, stepIndex]);

  const isPlaying = step !== undefined;
  return { isPlaying, togglePlayback: () => setStepIndex(isPlaying ? STEPS.length : 0) };
}
