import { createId } from '../../../app/utils/createId';
import type { Router } from '../router';

/** Accepts any upload, and answers each export with an empty table. */
export function addFileHandlers({ handle, serveFile }: Router) {
  handle('post', '/files', () => ({
    id: createId(),
    name: 'receipt.png',
    content_type: 'image/png',
    size_bytes: 1_024,
  }));
  serveFile('/claims/export', 'claims.csv', '');
  serveFile('/timesheets/export', 'timesheets.csv', '');
}
