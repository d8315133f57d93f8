import { FUNCTIONS_REGION } from '../../domain/contract/endpoint';
import { AppError } from '../../domain/errors';
import { LOOPBACK_HOST } from '../environment';
import { getTestStack } from './stack';

/** Returns an unsigned ID token, which only the emulators accept. */
export function buildEmulatorIdToken(userId: string): string {
  const { projectId } = getTestStack();
  const issuedAt = Math.floor(Date.now() / 1000);
  const claims = {
    sub: userId,
    aud: projectId,
    iss: `https://securetoken.google.com/${projectId}`,
    iat: issuedAt,
    exp: issuedAt + 3600,
  };
  const encodePart = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');
  return `${encodePart({ alg: 'none', typ: 'JWT' })}.${encodePart(claims)}.`;
}

/** Calls a callable of the test stack over HTTP, as `userId` or signed out. */
export async function callOverHttp<Result>(
  callableName: string,
  data: unknown,
  userId: string | null,
): Promise<Result> {
  const { projectId, ports } = getTestStack();
  const headers = new Headers({ 'Content-Type': 'application/json' });
  if (userId) headers.set('Authorization', `Bearer ${buildEmulatorIdToken(userId)}`);

  const response = await fetch(
    `http://${LOOPBACK_HOST}:${ports.functions}/${projectId}/${FUNCTIONS_REGION}/${callableName}`,
    { method: 'POST', headers, body: JSON.stringify({ data }) },
  );
  const { result, error } = await response.json();
  if (error) throw new AppError(error.details?.code ?? 'internal', error.details?.details);
  return result;
}
