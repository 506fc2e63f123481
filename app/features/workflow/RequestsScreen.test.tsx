import { screen } from '@testing-library/react-native';

import { buildRequest, createMemoryServer, pressRadio, renderTab } from '../../../tests/support';
import { RequestsScreen } from './RequestsScreen';
import { workflowScreens } from './routes';

test('filters the requests to approve by kind', async () => {
  const server = createMemoryServer();
  server.database.requests.push(
    buildRequest({ title: 'Parking permit' }),
    buildRequest({ kind: 'expense', title: 'Client visit' }),
  );
  await renderTab(RequestsScreen, workflowScreens, { server });
  await pressRadio(/To approve/);
  await screen.findByText(/Parking permit/);
  await pressRadio('Expenses');

  expect(await screen.findByText(/Client visit/)).toBeOnTheScreen();
  expect(screen.queryByText(/Parking permit/)).toBeNull();
});
