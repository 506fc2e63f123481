import { createZonedFormat } from '../../../utils/dates';
import { buildSlots, HOUR_MS } from './slots';

const format = createZonedFormat('Europe/London');

const buildBooking = (starts_at: string, ends_at: string) => ({
  id: starts_at,
  resource_id: 'room',
  title: 'Review',
  member: { id: 'ben', name: 'Ben' },
  can_cancel: false,
  starts_at,
  ends_at,
});

const describeSlots = (slots: ReturnType<typeof buildSlots>) =>
  slots.map(({ start, booking }) => `${format.toTimeOfDay(start)} ${booking ? 'booked' : 'free'}`);

test('free slots begin at earliestStart and surround a booking, in the organisation’s timezone', () => {
  const bookings = [buildBooking('2027-07-01T17:30:00Z', '2027-07-01T18:30:00Z')];
  const slots = buildSlots('2027-07-01', bookings, Date.parse('2027-07-01T16:15:00Z'), format);
  expect(describeSlots(slots)).toEqual([
    '17:15 free',
    '18:00 free',
    '18:30 booked',
    '19:30 free',
    '20:00 free',
  ]);
});

test('a booking that spans the date leaves no free slot', () => {
  const bookings = [buildBooking('2027-01-12T09:00:00Z', '2027-01-14T09:00:00Z')];
  expect(describeSlots(buildSlots('2027-01-13', bookings, 0, format))).toEqual(['00:00 booked']);
});

test('the slots of a daylight saving transition date total 23 hours', () => {
  const slots = buildSlots('2027-03-28', [], 0, format);
  expect(slots.reduce((totalMs, { start, end }) => totalMs + end - start, 0)).toBe(23 * HOUR_MS);
});
