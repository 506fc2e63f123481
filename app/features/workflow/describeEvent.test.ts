import { buildRequestDetail, buildShift } from '../../../dev/memory-server';
import type { RequestEvent } from '../../api/schema';
import { describeEvent } from './describeEvent';

const ANA = { id: 'ana', name: 'Ana Ortiz' };

function buildEvent(id: string, type: RequestEvent['type']): RequestEvent {
  return { id, type, actor: ANA, at: '2027-01-21T09:00:00Z' };
}

test('every submission after the first is a resubmission', () => {
  const history = [buildEvent('1', 'submit'), buildEvent('2', 'submit')];
  const detail = buildRequestDetail({ history });

  expect(history.map((event) => describeEvent(event, detail))).toEqual([
    'Ana Ortiz submitted',
    'Ana Ortiz resubmitted',
  ]);
});

test('the colleague in a swap declines', () => {
  const detail = buildRequestDetail({
    swap: { colleague: ANA, shift: buildShift(), warnings: [] },
  });

  expect(describeEvent(buildEvent('1', 'reject'), detail)).toBe('Ana Ortiz declined');
});
