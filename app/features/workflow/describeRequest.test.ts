import { buildRequest } from '../../../tests/support';
import { describeRequest } from './describeRequest';

test('an own pending correction names its date and its approver', () => {
  const request = buildRequest({
    kind: 'correction',
    state: 'pending',
    start_date: '2027-01-12',
    approver_names: ['Ana Ortiz'],
  });

  expect(describeRequest(request, request.member_id).subtitle).toMatch(/12 Jan · With Ana Ortiz/);
});
