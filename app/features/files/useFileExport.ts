import type { DownloadedFile } from '../../api/download';
import { useApiAction, useServices } from '../../hooks';

/**
 * Downloads a file and opens the share sheet with it. A failure shows as a toast.
 *
 *     const { run, isPending } = useFileExport((format: ExportFormat) =>
 *       api.download('/claims/export', { query: { format, status } }));
 */
export function useFileExport<Input = void>(
  downloadFile: (input: Input) => Promise<DownloadedFile>,
) {
  const { share } = useServices();
  return useApiAction({
    request: async (input: Input) => share.shareFile(await downloadFile(input)),
  });
}
