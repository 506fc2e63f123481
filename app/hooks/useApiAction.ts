import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { toApiError } from '../api/ApiError';
import { useConfirm, type ConfirmOptions } from '../components/ConfirmDialog';
import { showErrorToast, showToast } from '../components/Toast';

interface ApiActionOptions<Input, Result> {
  request: (input: Input) => Promise<Result>;
  /** Asks before sending. */
  confirmation?: ConfirmOptions;
  successMessage?: string;
  onSuccess?: (result: Result) => void;
}

/** A request behind a button, such as Archive. It runs once at a time and reports with a toast. */
export function useApiAction<Input = void, Result = unknown>(
  options: ApiActionOptions<Input, Result>,
) {
  const confirm = useConfirm();
  const isRunning = useRef(false);
  const { mutateAsync, isPending } = useMutation({ mutationFn: options.request });

  async function run(input: Input) {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      if (options.confirmation && !(await confirm(options.confirmation))) return;
      const result = await mutateAsync(input);
      if (options.successMessage) showToast(options.successMessage);
      options.onSuccess?.(result);
    } catch (error) {
      showErrorToast(toApiError(error).message);
    } finally {
      isRunning.current = false;
    }
  }

  return { run, isPending };
}
