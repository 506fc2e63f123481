import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { pressButton, renderTab } from '../../tests/support';
import { Button, SubmitButton } from '../components';
import { useApiForm, useReportPendingUpload, type UploadStatus } from '.';

async function renderForm(initialStatus: UploadStatus) {
  const submit = jest.fn(async () => undefined);
  function Form() {
    const [status, setStatus] = useState<UploadStatus | undefined>(initialStatus);
    useReportPendingUpload(status);
    const form = useApiForm({ initialValues: {}, submit });
    return (
      <>
        <Button label="Remove photo" onPress={() => setStatus(undefined)} />
        <SubmitButton form={form} label="Save" />
      </>
    );
  }
  await renderTab(Form, {});
  return submit;
}

test.each<[UploadStatus, RegExp]>([
  ['uploading', /still uploading/],
  ['failed', /Retry or remove it/],
])('a form sends nothing while a photo has the status %s', async (status, expectedMessage) => {
  const submit = await renderForm(status);

  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(submit).not.toHaveBeenCalled();
});

test('a form submits once its failed photo is removed', async () => {
  const submit = await renderForm('failed');
  await pressButton('Save');

  await pressButton('Remove photo');
  await pressButton('Save');

  expect(submit).toHaveBeenCalledTimes(1);
});
