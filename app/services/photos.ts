export type FormFile = Blob | { uri: string; name: string; type: string };

declare global {
  // The DOM's type lacks the file descriptor that React Native's FormData accepts.
  interface FormData {
    append(name: string, value: FormFile): void;
  }
}

export type PhotoSource = 'camera' | 'library';

export interface PhotoSize {
  width: number;
  height: number;
}

/** A compressed photo on this phone. */
export interface Photo {
  uri: string;
  /** The value that this platform's FormData accepts as a file. */
  formPart: FormFile;
}

export type PhotoResult =
  { status: 'picked'; photo: Photo } | { status: 'cancelled' } | { status: 'denied' };

/** The camera, the photo library and the image caches. */
export interface PhotoService {
  /** Asks for permission if `source` needs it, and scales the photo to the result of `getSize`. */
  pickPhoto(source: PhotoSource, getSize: (original: PhotoSize) => PhotoSize): Promise<PhotoResult>;
  /** Deletes the downloaded images, and the picked photos other than `retainedUris`. */
  clearCache(retainedUris: string[]): Promise<void>;
}
