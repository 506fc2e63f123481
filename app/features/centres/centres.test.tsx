import { screen, waitFor } from '@testing-library/react-native';

import {
  buildApprovalFlow,
  buildFormTemplate,
  buildMember,
  buildRequest,
  createMemoryServer,
  enterText,
  fillForm,
  pressButton,
  pressRadio,
  renderScreen,
} from '../../../tests/support';
import * as listRow from '../../components/ListRow';
import { centresScreens } from './routes';

function createServer() {
  const server = createMemoryServer({ role: 'admin' });
  const flow = buildApprovalFlow();
  const template = buildFormTemplate({
    flow_id: flow.id,
    fields: [{ key: 'subject', label: 'Subject', type: 'text', required: true }],
  });
  server.database.approvalFlows.push(flow);
  server.database.formTemplates.push(template);
  return { server, flow, template };
}

async function addChoiceField() {
  const { server, template } = createServer();
  await renderScreen(centresScreens, 'FormBuilder', {
    server,
    params: { templateId: template.id },
  });
  await pressButton('Add a field');
  await pressButton('Several choices');
  return { server, template };
}

describe('the form builder', () => {
  test('saves a field without its blank and repeated options', async () => {
    const { template } = await addChoiceField();
    await fillForm({ Label: 'Tools', Options: 'Drill\n\n Saw \nDrill' });
    await pressButton('Save form');

    await screen.findByText('Form saved');
    expect(template.fields[1]).toMatchObject({ label: 'Tools', options: ['Drill', 'Saw'] });
  });

  test('moves a field up', async () => {
    const { template } = await addChoiceField();
    await fillForm({ Label: 'Tools', Options: 'Drill' });
    await pressButton('Move up');
    await pressButton('Save form');

    await screen.findByText('Form saved');
    expect(template.fields.map(({ label }) => label)).toEqual(['Tools', 'Subject']);
  });

  test('typing a label renders no other row', async () => {
    const renderRow = jest.spyOn(listRow, 'ListRow');
    const getRenderedTitles = () => renderRow.mock.calls.map(([{ title }]) => title);
    await addChoiceField();
    expect(getRenderedTitles()).toContain('Subject');
    renderRow.mockClear();

    await enterText('Label', 'T');

    expect(getRenderedTitles()).not.toContain('Subject');
  });

  test('refuses a choice without options', async () => {
    const { server } = await addChoiceField();
    await enterText('Label', 'Tools');
    await pressButton('Save form');

    expect(await screen.findByText('Add at least one option')).toBeOnTheScreen();
    expect(server.getRequests('put', '/form-templates/{id}')).toEqual([]);
  });

  test('previews unsaved fields', async () => {
    await addChoiceField();
    await fillForm({ Label: 'Tools', Options: 'Drill' });
    await pressRadio('Preview');

    expect(await screen.findByRole('checkbox', { name: 'Drill' })).toBeOnTheScreen();
  });
});

test('a flow gains a finance step from an amount', async () => {
  const { server, flow } = createServer();
  await renderScreen(centresScreens, 'FlowEditor', { server, params: { flowId: flow.id } });
  await pressButton('Add a step');
  await pressButton(/^Approvers/);
  await pressButton('Finance');
  await enterText('Minimum amount', '250');
  await pressButton('Save flow');

  await waitFor(() =>
    expect(flow.steps).toEqual([
      { type: 'manager' },
      { type: 'role', ref: 'finance', min_amount_minor: 25000 },
    ]),
  );
});

test('a pending request is reassigned at its current step', async () => {
  const { server } = createServer();
  const member = buildMember({ name: 'Dara Singh' });
  server.database.members.push(member);
  server.database.requests.push(buildRequest({ step: 1 }));
  await renderScreen(centresScreens, 'ProcessCentre', { server });
  await pressRadio('Pending requests');
  await pressButton(/^Reassign/);
  await pressButton(/Dara Singh/);

  await screen.findByText('Request reassigned');
  expect(server.getRequests('post', '/requests/{id}/reassign')).toMatchObject([
    { body: { member_id: member.id, step: 1 } },
  ]);
});

test('a manager cannot open the model centre', async () => {
  await renderScreen(centresScreens, 'ModelCentre', {
    server: createMemoryServer({ role: 'manager' }),
  });

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});
