/** The system clipboard. The app only writes to it. */
export interface ClipboardService {
  copyText(text: string): Promise<void>;
}
