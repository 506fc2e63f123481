import { ApiError } from '../../api/ApiError';
import type { Api } from '../../api/client';
import type { PickedDocument } from '../../services/documents';
import { formatNumber } from '../../utils/format';

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * BYTES_PER_KB;
const MAX_FILE_BYTES = 10 * BYTES_PER_MB;

/** "48 KB" or "2.4 MB". */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MB
    ? `${formatNumber(Math.ceil(sizeBytes / BYTES_PER_KB))} KB`
    : `${formatNumber(sizeBytes / BYTES_PER_MB, 1)} MB`;
}

/** Stores `document`, once for each `id`. A file over the server's limit is refused unsent. */
export async function uploadDocument(api: Api, document: PickedDocument, id: string) {
  if ((document.sizeBytes ?? 0) > MAX_FILE_BYTES) {
    const message = `Choose a file of at most ${formatFileSize(MAX_FILE_BYTES)}.`;
    throw new ApiError('refused', undefined, {
      code: 'too_large',
      message,
      fields: { file: message },
    });
  }
  const form = new FormData();
  form.append('id', id);
  form.append('file', document.formPart);
  return api.upload(form);
}
