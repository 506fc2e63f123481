import type { DownloadedFile } from '../api/download';

/** The system share sheet. */
export interface ShareService {
  shareText(message: string): Promise<void>;
  shareFile(file: DownloadedFile): Promise<void>;
  /** Deletes the copies that `shareFile` wrote. */
  clearCache(): Promise<void>;
}
