import { useState } from 'react';

import { useApiForm } from '../../../hooks';
import { getText, type KindFormProps, type RequestContent } from '../kindDefinition';
import { useKindContext } from '../kinds';
import { isBlank, toFormContent, toWireContent, validateContent, type FormShape } from './content';

interface ContentFormOptions<Result> {
  shape: FormShape;
  /** Stored or prefilled content, as it is sent. */
  initialContent: RequestContent;
  submit: (content: RequestContent) => Promise<Result>;
  successMessage: string;
  onSuccess?: (result: Result) => void;
}

// Formik shows an error only for a key that has a value, so it is told only that there is one.
const INVALID = { content: 'invalid' };

/** The Formik form of a request: built-in and custom fields. The caller guards against leaving. */
export function useContentForm<Result>({
  shape,
  initialContent,
  submit,
  ...options
}: ContentFormOptions<Result>) {
  const context = useKindContext();
  const [initialValues] = useState(() => toFormContent(shape, initialContent, context));
  const [isBlurredByKey, setIsBlurredByKey] = useState<Record<string, boolean>>({});
  const form = useApiForm<RequestContent, Result>({
    ...options,
    initialValues,
    validate: (values) =>
      Object.values(validateContent(shape, values, context)).some(Boolean) ? INVALID : {},
    submit: (values) => submit(toWireContent(shape, values, context)),
    shouldConfirmLeave: false,
  });
  const content = form.values;
  const errors = validateContent(shape, content, context);

  function getError(key: string) {
    return form.hasFieldErrors || isBlurredByKey[key] ? errors[key] : undefined;
  }

  function bindValue(key: string) {
    const { onChange, error } = form.bindField(`data.${key}`);
    const value = content.data[key];
    const onBlur = () => {
      // A blank field is reported at submit, not when the focus passes through it.
      if (!isBlank(value)) setIsBlurredByKey((current) => ({ ...current, [key]: true }));
    };
    return { value, onChange, onBlur, error: getError(key) ?? error };
  }

  const bindings: KindFormProps = {
    content,
    bindValue,
    bindText: (key) => ({ ...bindValue(key), value: getText(content.data, key) }),
    bindItems: () => {
      const field = form.bindField('items');
      return { ...field, error: getError('items') ?? field.error, nestedErrors: form.serverErrors };
    },
    updateData: (changes) =>
      Object.entries(changes).forEach(([key, value]) => bindValue(key).onChange(value)),
  };

  return { form, bindings, wireContent: toWireContent(shape, content, context) };
}
