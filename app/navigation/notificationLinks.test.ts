import { createLinkAction } from './notificationLinks';

test.each([
  undefined,
  'request',
  { type: 'request' },
  { type: 'constructor' },
  { type: 'schedule', date: 'tomorrow' },
])('the malformed link %j opens no screen', (link) => {
  expect(createLinkAction(link)).toBeUndefined();
});
