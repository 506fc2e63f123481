import { MAX_ROUTE_VERTICES, simplifySegments, splitRoute } from './routeGeometry';

const getTime = (minutes: number) => new Date(minutes * 60_000).toISOString();
const createPoint = (minutes: number) => ({
  at: getTime(minutes),
  lat: minutes / 1000,
  lng: 10,
  accuracy_m: 9,
});
const createSession = (minutes: number) => ({
  id: `${minutes}`,
  started_at: getTime(minutes),
  ended_at: null,
  distance_m: 0,
});

test('more than 15 minutes without a point is a gap', () => {
  const { segments, gaps } = splitRoute({
    points: [0, 15, 31, 35].map(createPoint),
    sessions: [createSession(0)],
  });
  expect(segments.map(({ length }) => length)).toEqual([2, 2]);
  expect(gaps).toEqual([{ from: createPoint(15), to: createPoint(31) }]);
});

test('a break between two sessions is neither a line nor a gap', () => {
  const { segments, gaps } = splitRoute({
    points: [0, 5, 60, 65].map(createPoint),
    sessions: [0, 60].map(createSession),
  });
  expect([segments.length, gaps.length]).toEqual([2, 0]);
});

test('an outlier is not drawn', () => {
  const points = [createPoint(0), { ...createPoint(5), is_outlier: true }, createPoint(10)];
  expect(splitRoute({ points, sessions: [] }).segments).toEqual([
    [createPoint(0), createPoint(10)],
  ]);
});

test('a short route keeps every vertex', () => {
  const segments = [[0, 1, 2, 3, 4].map(createPoint)];
  expect(simplifySegments({ segments, gaps: [] })).toEqual(segments);
});

test('a route of 5,000 points is drawn with at most 500 vertices', () => {
  const points = Array.from({ length: 5_000 }, (_, index) => ({
    ...createPoint(index / 10),
    lng: 10 + Math.sin(index / 40) / 50,
  }));
  const vertexCount = simplifySegments(splitRoute({ points, sessions: [] })).flat().length;
  expect(vertexCount).toBeLessThanOrEqual(MAX_ROUTE_VERTICES);
  expect(vertexCount).toBeGreaterThan(200);
});
