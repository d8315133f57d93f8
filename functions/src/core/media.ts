import { AppError } from '../../../domain/errors';
import { parseMediaUrl, type MediaLocation } from '../../../domain/media';
import type { ServerContext } from './context';

/** Refuses a `url` that is not an upload of `expected.userId` in `expected.directory`. */
export function assertOwnMediaUrl(
  { mediaAdmin }: ServerContext,
  url: string,
  expected: Pick<MediaLocation, 'userId' | 'directory'>,
): void {
  if (!mediaAdmin) throw new AppError('mediaUnavailable');

  const location = parseMediaUrl(url, mediaAdmin.urlPrefix);
  if (location?.userId !== expected.userId || location.directory !== expected.directory) {
    throw new AppError('mediaUrlInvalid');
  }
}
