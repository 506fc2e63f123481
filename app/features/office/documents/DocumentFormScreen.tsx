import { useState } from 'react';
import { object, string } from 'yup';

import {
  PickerField,
  RemoveButton,
  Screen,
  showErrorToast,
  SubmitButton,
  TextField,
} from '../../../components';
import { useApi, useApiForm, useServices } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import type { PickedDocument } from '../../../services/documents';
import { createId } from '../../../utils/createId';
import { createNameSchema } from '../../../utils/validation';
import { uploadDocument } from '../../files';

const SCHEMA = object({
  title: createNameSchema('Enter a title'),
  file: string().required('Choose a file'),
});

/** Adds a policy document, replaces its file or deletes it. The file uploads on save. */
export function DocumentFormScreen({ navigation, route }: ScreenProps<'DocumentForm'>) {
  const document = route.params?.document;
  const api = useApi();
  const { documents } = useServices();
  const [pickedFile, setPickedFile] = useState<PickedDocument>();
  const form = useApiForm({
    // `file` is the file's id. It has the name of the upload's part, so that a 422 finds its field.
    initialValues: { title: document?.title ?? '', file: document?.file.id ?? '' },
    schema: SCHEMA,
    submit: async ({ title, file }, id) => {
      const file_id = pickedFile ? (await uploadDocument(api, pickedFile, file)).id : file;
      return document
        ? api.put('/documents/{id}', { path: { id: document.id }, body: { title, file_id } })
        : api.post('/documents', { body: { id, title, file_id } });
    },
    successMessage: 'Document saved',
    onSuccess: () => navigation.goBack(),
  });
  const titleField = form.bindField('title');
  const fileField = form.bindField('file');

  async function pickFile() {
    try {
      const nextFile = await documents.pickDocument();
      if (!nextFile) return;
      setPickedFile(nextFile);
      fileField.onChange(createId());
      if (titleField.value === '') titleField.onChange(nextFile.name.replace(/\.\w+$/, ''));
    } catch {
      showErrorToast('That file couldn’t be opened. Try another.');
    }
  }

  return (
    <Screen
      title={document ? 'Edit document' : 'New document'}
      footer={<SubmitButton form={form} label="Save document" />}
    >
      <PickerField
        label="File"
        icon="attach-outline"
        placeholder="Choose a file"
        valueLabel={pickedFile?.name ?? document?.file.name}
        hint={
          document
            ? 'Choose another file to replace it for everyone.'
            : 'A PDF or office document of up to 10 MB. Everyone can open it.'
        }
        error={fileField.error}
        onPress={pickFile}
      />
      <TextField
        {...titleField}
        label="Title"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      {document && (
        <RemoveButton
          verb="Delete"
          noun="document"
          form={form}
          message="Nobody will be able to open it."
          request={() => api.delete('/documents/{id}', { path: { id: document.id } })}
        />
      )}
    </Screen>
  );
}
