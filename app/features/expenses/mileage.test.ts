import { computeMileageAmount, formatDistanceInUnit, parseRate, toRateText } from './mileage';

test.each([
  [10_000, 'km', 45, 450],
  [1_100, 'km', 45, 50],
  [16_093, 'mi', 45, 450],
  [100_000, 'mi', 65.5, 4070],
] as const)('%d m at a rate per %s of %d costs %d', (metres, unit, rate_minor, expected) => {
  expect(computeMileageAmount(metres, { unit, rate_minor })).toBe(expected);
});

test('a rate keeps fractions of a minor unit through its text', () => {
  expect(parseRate(toRateText(65.5, 2), 2)).toEqual({ rateMinor: 65.5 });
});

test('a blank rate is zero', () => {
  expect(parseRate(' ', 2)).toEqual({ rateMinor: 0 });
});

test('a distance is formatted in miles', () => {
  expect(formatDistanceInUnit(18_400, 'mi')).toBe('11.4 mi');
});
