/** `private` files (ID and selfie) are readable by their owner and operators alone. */
export type MediaDirectory = 'photos' | 'private';

export interface MediaLocation {
  userId: string;
  directory: MediaDirectory;
  /** A random UUID, which makes the path unguessable. */
  fileId: string;
}

const MEDIA_PATH = /^([\w-]+)\/(photos|private)\/([\w-]+)\.jpg$/;

export function buildMediaPath({ userId, directory, fileId }: MediaLocation): string {
  return `${userId}/${directory}/${fileId}.jpg`;
}

export function parseMediaPath(path: string): MediaLocation | null {
  const [, userId, directory, fileId] = MEDIA_PATH.exec(path) ?? [];
  if (!userId || !fileId) return null;
  return { userId, directory: directory as MediaDirectory, fileId };
}

/** Returns null unless `url` is a well-formed media path under `urlPrefix`. */
export function parseMediaUrl(url: string, urlPrefix: string): MediaLocation | null {
  return url.startsWith(urlPrefix) ? parseMediaPath(url.slice(urlPrefix.length)) : null;
}
