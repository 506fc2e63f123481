import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useFormik, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import type { Schema } from 'yup';

import { toApiError } from '../api/ApiError';
import { useConfirm } from '../components/ConfirmDialog';
import type { FieldProps } from '../components/fields/Field';
import { showToast } from '../components/Toast';
import { createId } from '../utils/createId';
import { usePendingUpload, type UploadStatus } from './usePendingUpload';

const UPLOAD_MESSAGES: Record<UploadStatus, string> = {
  uploading: 'A photo is still uploading. Try again when it has finished.',
  failed: 'A photo has not been uploaded. Retry or remove it first.',
};

interface ApiFormOptions<Values, Result> {
  /** Named and nested like the request body, so that a 422 finds its field. */
  initialValues: Values;
  schema?: Schema;
  /** Rules that `schema` cannot express. Returns messages by field name. */
  validate?: (values: Values) => Record<string, string>;
  /** `id` is the same on every retry, so a create is stored once. */
  submit: (values: Values, id: string) => Promise<Result>;
  successMessage?: string;
  onSuccess?: (result: Result, values: Values) => unknown;
  /** Whether leaving with unsaved input asks first. Defaults to true. */
  shouldConfirmLeave?: boolean;
}

/** The paths of `Values`, one level deep: `name` or `organisation.name`. */
type FieldPath<Values> = {
  [Key in keyof Values & string]:
    | Key
    | (Values[Key] extends Record<string, unknown>
        ? `${Key}.${keyof Values[Key] & string}`
        : never);
}[keyof Values & string];

type FieldValue<Values, Path> = Path extends keyof Values
  ? Values[Path]
  : Path extends `${infer Key extends keyof Values & string}.${infer Rest}`
    ? FieldValue<Values[Key], Rest>
    : never;

/** The part of a form that `SubmitButton` needs. */
export interface Submittable {
  submit: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no single field. */
  error?: string;
  /** True after a submit, while any field shows an error. */
  hasFieldErrors?: boolean;
}

/** `errors` without those of `path` and of the paths below it, such as `items.3.date`. */
function omitErrors(errors: Record<string, string | undefined>, path: string) {
  const entries = Object.entries(errors);
  return Object.fromEntries(entries.filter(([key]) => !`${key}.`.startsWith(`${path}.`)));
}

/**
 * A Formik form that sends one request. Spread `form.bindField(path)` on each field, and pass the
 * form to `SubmitButton`. Input is kept after any failure. It sends nothing while a photo on its
 * screen is uploading or has failed.
 */
export function useApiForm<Values extends FormikValues, Result>(
  options: ApiFormOptions<Values, Result>,
) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [id, setId] = useState(createId);
  // Formik would erase these at its next validation, which any blur starts.
  const [serverErrors, setServerErrors] = useState<Record<string, string | undefined>>({});
  const [submitError, setSubmitError] = useState<string>();
  const pendingUpload = usePendingUpload();
  const [isBlockedByUpload, setIsBlockedByUpload] = useState(false);
  if (isBlockedByUpload && !pendingUpload) setIsBlockedByUpload(false);
  // A 422 for any other path has no input to show it.
  const [boundPaths] = useState(() => new Set<string>());
  const phase = useRef<'editing' | 'submitting' | 'finished'>('editing');
  const mutation = useMutation({ mutationFn: (values: Values) => options.submit(values, id) });

  const formik = useFormik<Values>({
    initialValues: options.initialValues,
    validationSchema: options.schema,
    validate: options.validate,
    onSubmit: async (values, { resetForm }) => {
      try {
        const result = await mutation.mutateAsync(values);
        phase.current = 'finished';
        await options.onSuccess?.(result, values);
        // `onSuccess` can end the session, which would discard an earlier toast.
        if (options.successMessage) showToast(options.successMessage);
        resetForm({ values });
        setId(createId());
      } catch (cause) {
        const { fields, message } = toApiError(cause);
        const paths = Object.keys(fields);
        const unboundPath = paths.find((path) => !boundPaths.has(path));
        setServerErrors(fields);
        if (paths.length === 0) setSubmitError(message);
        else if (unboundPath) setSubmitError(fields[unboundPath]);
      }
    },
  });

  const hasUnsavedInput = formik.dirty || pendingUpload !== undefined;
  usePreventRemove(hasUnsavedInput && (options.shouldConfirmLeave ?? true), async ({ data }) => {
    const canLeave =
      phase.current === 'finished' ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you entered has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  async function submit() {
    if (phase.current !== 'editing') return;
    if (pendingUpload) return setIsBlockedByUpload(true);
    phase.current = 'submitting';
    setSubmitError(undefined);
    setServerErrors({});
    await formik.submitForm().finally(() => (phase.current = 'editing'));
  }

  /** Lets the screen close without asking, for when its record has been removed. */
  function allowLeave() {
    phase.current = 'finished';
  }

  function bindField<Path extends FieldPath<Values>>(
    path: Path,
  ): FieldProps<FieldValue<Values, Path>> {
    boundPaths.add(path);
    const { value, touched, error: validationError } = formik.getFieldMeta(path);
    return {
      value,
      error: serverErrors[path] ?? (touched ? validationError : undefined),
      onChange: (nextValue) => {
        setServerErrors((errors) => omitErrors(errors, path));
        void formik.setFieldValue(path, nextValue);
      },
      // An empty field is reported at submit, not when the focus passes through it.
      onBlur: () => void (value !== '' && formik.setFieldTouched(path)),
    };
  }

  const { values, dirty: isDirty, isSubmitting } = formik;
  const hasFieldErrors =
    formik.submitCount > 0 &&
    (!formik.isValid || [...boundPaths].some((path) => serverErrors[path]));
  const error = isBlockedByUpload && pendingUpload ? UPLOAD_MESSAGES[pendingUpload] : submitError;
  return {
    values,
    isDirty,
    isSubmitting,
    error,
    hasFieldErrors,
    serverErrors,
    bindField,
    submit,
    allowLeave,
  };
}
