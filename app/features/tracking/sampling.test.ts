import { applyOffset } from '../../utils/geo';
import { selectTrackPoints } from './sampling';

const ORIGIN = { lat: 0, lng: 10 };
const STATE = {
  collectFrom: 0,
  collectUntil: 3_600_000,
  lastPoint: { ...ORIGIN, timestamp: 10_000 },
};

function createFix(seconds: number, distanceM: number, accuracyM = 10) {
  const position = applyOffset(ORIGIN, { x: 0, y: distanceM });
  return { ...position, timestamp: seconds * 1000, accuracyM, speed: null, isMock: false };
}

test.each([
  ['keeps a fix after 5 minutes without movement', createFix(310, 0), 1],
  ['keeps a fix after 100 m', createFix(15, 100.1), 1],
  ['keeps a fix accurate to 200 m', createFix(310, 0, 200), 1],
  ['drops a fix just under both limits', createFix(309, 99), 0],
  ['drops a fix less accurate than 200 m', createFix(310, 500, 201), 0],
  ['drops a fix with negative accuracy', createFix(310, 500, -1), 0],
  ['drops a fix that is not newer than the last point', createFix(10, 500), 0],
  ['drops a fix after the deadline', createFix(3_601, 500), 0],
])('%s', (_name, fix, expectedCount) => {
  expect(selectTrackPoints([fix], STATE)).toHaveLength(expectedCount);
});

test('drops a cached fix from before the session', () => {
  expect(selectTrackPoints([createFix(-1, 0)], { ...STATE, lastPoint: null })).toEqual([]);
});

test('sorts a batch and measures from the last kept fix', () => {
  const fixes = [createFix(50, 240), createFix(20, 60), createFix(40, 180), createFix(30, 120)];
  expect(selectTrackPoints(fixes, STATE).map(({ timestamp }) => timestamp)).toEqual([
    30_000, 50_000,
  ]);
});
