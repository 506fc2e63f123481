import { screen, waitFor } from '@testing-library/react-native';

import { buildMember, createMemoryServer, pressButton, renderScreen } from '../../../tests/support';
import { createMoney } from '../../utils/money';
import { listReportTypes } from './access';
import { reportsScreens } from './routes';
import { formatMetric } from './values';

test.each([
  [5_999, '99 h 59 min'],
  [100_255, '1,671 h'],
])('a total of %d minutes reads %s', (value, expectedText) => {
  const units = { money: createMoney('GBP', 2), distanceUnit: 'km' } as const;

  expect(formatMetric({ label: 'Worked', unit: 'minutes', value }, units)).toBe(expectedText);
});

test('an employee gets only the reports of their permissions', () => {
  expect(listReportTypes(buildMember())).toEqual([]);
  expect(listReportTypes(buildMember({ permissions: ['hr'] }))).toEqual(['attendance', 'leave']);
  expect(listReportTypes(buildMember({ permissions: ['finance'] }))).toEqual(['expenses']);
});

test('the rows and charts of a report send no request', async () => {
  const server = createMemoryServer({ role: 'manager' });
  await renderScreen(reportsScreens, 'Reports', { server });

  await screen.findByText('Worked per person');

  expect(server.getRequests('get', '/portal')).toHaveLength(1);
});

async function exportPdf() {
  const server = createMemoryServer({ role: 'manager', name: '<img src=x> & Co' });
  const { services } = await renderScreen(reportsScreens, 'Reports', { server });

  await pressButton('Export');
  await pressButton(/^PDF/);

  await waitFor(() => expect(services.sharedFiles).toHaveLength(1));
  return { server, html: new TextDecoder().decode(services.sharedFiles[0]?.bytes) };
}

test('the PDF export escapes member names', async () => {
  const { html } = await exportPdf();

  expect(html).toContain('<td>&#60;img src=x&#62; &#38; Co</td><td>8 h</td>');
  expect(html).not.toContain('<img');
});

test('the PDF export requests every row', async () => {
  const { server } = await exportPdf();

  expect(server.getRequests('get', '/reports')).toContainEqual(
    expect.objectContaining({ query: expect.objectContaining({ for_export: true }) }),
  );
});

test('the XLSX export has the period on screen', async () => {
  const server = createMemoryServer({ role: 'admin' });
  await renderScreen(reportsScreens, 'Reports', { server });
  await pressButton('Previous month');
  await screen.findByText('Worked per person');
  const expectedQuery = server.getRequests('get', '/reports').at(-1)?.query;

  await pressButton('Export');
  await pressButton(/^Excel/);

  await waitFor(() =>
    expect(server.getRequests('get', '/reports/export')[0]?.query).toEqual(expectedQuery),
  );
});
