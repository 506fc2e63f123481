import { Button, Notice } from '../../../components';
import type { FormShape } from '../../workflow/form/content';
import { RequestFields } from '../../workflow/form/RequestFields';
import { useContentForm } from '../../workflow/form/useContentForm';

/** The form as members will see it, with its validation. It submits nothing. */
export function FormPreview({ shape }: { shape: FormShape }) {
  const { form, bindings } = useContentForm({
    shape,
    initialContent: { data: {}, items: [] },
    submit: () => Promise.resolve(),
    successMessage: 'These answers are complete',
  });
  return (
    <>
      <Notice icon="eye-outline" message="This is what members see. Nothing here is submitted." />
      <RequestFields shape={shape} bindings={bindings} />
      <Button label="Check answers" variant="secondary" onPress={form.submit} />
    </>
  );
}
