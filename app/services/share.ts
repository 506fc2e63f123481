import type { DownloadedFile } from '../api/download';

/** A file on the server, with the headers that authenticate its download. */
export interface RemoteFile extends Omit<DownloadedFile, 'bytes'> {
  uri: string;
  headers: Record<string, string>;
}

/** The system share sheet. */
export interface ShareService {
  shareText(message: string): Promise<void>;
  shareFile(file: DownloadedFile): Promise<void>;
  /**
   * Streams `file` to disk and shares it, for a file that may not fit in memory. Rejects with an
   * `ApiError` for an error status, and with the platform's error for any other failure.
   */
  shareRemoteFile(file: RemoteFile): Promise<void>;
  /** Deletes the copies that sharing wrote. */
  clearCache(): Promise<void>;
}
