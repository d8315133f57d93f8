/** A JPEG on the device. */
export interface MediaFile {
  uri: string;
  sizeBytes: number;
}

/**
 * Uploads are authenticated and write-once, at paths under the uploader's id (`domain/media.ts`).
 * Reading under `private/` takes the ID token of the uploader or an operator as a Bearer header.
 */
export interface MediaStore {
  /** The app loads no image whose URL does not start with this. */
  readonly urlPrefix: string;
  /** Returns `urlPrefix + path`. If `path` already exists, keeps that file and returns its URL. */
  upload(file: MediaFile, path: string): Promise<string>;
  /** The path stays taken, so that a reviewed photo cannot be replaced under the same URL. */
  remove(url: string): Promise<void>;
  /** Maps a stored URL to the address that this device loads it from. */
  getDownloadUri(url: string): string;
}
