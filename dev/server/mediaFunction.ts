import { existsSync, statSync } from 'node:fs';
import { readFile, truncate } from 'node:fs/promises';

import { onRequest, type Request } from 'firebase-functions/https';

import { LIMITS } from '../../domain/limits';
import { parseMediaPath, type MediaLocation } from '../../domain/media';
import type { ServerContext } from '../../functions/src/core/context';
import { readDocument } from '../../functions/src/core/firestore';
import type { MediaFiles } from './mediaFiles';

async function findCallerId({ auth }: ServerContext, request: Request): Promise<string | null> {
  const idToken = request.get('Authorization')?.replace('Bearer ', '');
  if (!idToken) return null;
  const decodedToken = await auth.verifyIdToken(idToken).catch(() => null);
  return decodedToken?.uid ?? null;
}

async function isAuthorized(
  context: ServerContext,
  request: Request,
  location: MediaLocation,
): Promise<boolean> {
  const isRead = request.method === 'GET';
  if (isRead && location.directory === 'photos') return true;

  const callerId = await findCallerId(context, request);
  if (!callerId) return false;
  if (callerId === location.userId) return true;

  const caller = await readDocument(context.db, 'users', callerId);
  return isRead && caller !== null && caller.roles.includes('operator');
}

/** Serves the local media directory under the MediaStore contract. */
export function createMediaFunction(getContext: () => ServerContext, files: MediaFiles) {
  return onRequest({ cors: true }, async (request, response) => {
    const location = parseMediaPath(request.path.slice(1));
    if (!location) return void response.sendStatus(404);
    if (!(await isAuthorized(getContext(), request, location)))
      return void response.sendStatus(403);

    const filePath = files.getFilePath(location);
    switch (request.method) {
      case 'GET': {
        if (!statSync(filePath, { throwIfNoEntry: false })?.size)
          return void response.sendStatus(404);
        const isPrivate = location.directory === 'private';
        response.set('Cache-Control', isPrivate ? 'no-store' : 'max-age=31536000, immutable');
        return void response.type('image/jpeg').send(await readFile(filePath));
      }
      case 'PUT':
        if (request.rawBody.length > LIMITS.uploadBytes) return void response.sendStatus(413);
        if (existsSync(filePath)) return void response.sendStatus(409);
        await files.writeFileOnce(location, request.rawBody);
        return void response.sendStatus(201);
      case 'DELETE':
        // An empty file keeps the path taken, so that a reviewed photo cannot be replaced.
        if (existsSync(filePath)) await truncate(filePath);
        return void response.sendStatus(204);
      default:
        return void response.sendStatus(405);
    }
  });
}
