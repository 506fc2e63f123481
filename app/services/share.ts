/** The system share sheet. */
export interface ShareService {
  shareText(message: string): Promise<void>;
}
