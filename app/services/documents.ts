import type { FormFile } from './photos';

/** A file that the member chose on this phone. */
export interface PickedDocument {
  name: string;
  /** Undefined when the file's provider does not report it. */
  sizeBytes?: number;
  /** The value that this platform's FormData accepts as a file. */
  formPart: FormFile;
}

/** The system file picker. */
export interface DocumentService {
  /** Offers files of `mediaTypes`, or every file. Resolves to null when the member cancels. */
  pickDocument(mediaTypes?: string[]): Promise<PickedDocument | null>;
  /** Deletes the copies that `pickDocument` made. */
  clearCache(): Promise<void>;
}
