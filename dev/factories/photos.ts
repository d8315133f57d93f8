import { randomUUID } from 'node:crypto';

import type { MediaDirectory } from '../../domain/media';
import { renderIllustration, type IllustrationKind } from '../illustrations/render';
import type { LocalServer } from '../server/localServer';

interface PhotoOptions {
  kind: IllustrationKind;
  /** The same variant always gives the same picture. */
  variant?: number;
  directory?: MediaDirectory;
}

/** Stores an illustration as an upload of `userId`, and returns its media URL. */
export async function uploadIllustration(
  server: LocalServer,
  userId: string,
  { kind, variant = 0, directory = 'photos' }: PhotoOptions,
): Promise<string> {
  const bytes = await renderIllustration(kind, variant);
  return server.mediaFiles.writeFileOnce({ userId, directory, fileId: randomUUID() }, bytes);
}
