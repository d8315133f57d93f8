/** The server's half of the MediaStore. */
export interface MediaAdmin {
  /** Every media URL is this prefix followed by a path from `domain/media.ts`. */
  readonly urlPrefix: string;
  /** Removes every file that the user uploaded. Succeeds if there are none. */
  removeUserFiles(userId: string): Promise<void>;
}
