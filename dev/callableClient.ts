import type { ActionName, ActionResponse, CallAction } from '../domain/contract';
import { FUNCTIONS_REGION, getCallableName } from '../domain/contract/endpoint';
import { AppError } from '../domain/errors';
import { getPorts, getProjectId } from './environment';

function encodeTokenPart(part: object): string {
  return btoa(JSON.stringify(part)).replaceAll('=', '').replaceAll('+', '-').replaceAll('/', '_');
}

/** Calls the functions of a local stack over HTTP as any user, without the Firebase SDK. */
export function createCallableClient(hostname: string, appPort: number) {
  const projectId = getProjectId(appPort);
  const functionsUrl = `http://${hostname}:${getPorts(appPort).functions}/${projectId}/${FUNCTIONS_REGION}`;

  /** Returns an unsigned ID token, which only the emulators accept. */
  function buildEmulatorIdToken(userId: string): string {
    const issuedAt = Math.floor(Date.now() / 1000);
    const claims = {
      sub: userId,
      aud: projectId,
      iss: `https://securetoken.google.com/${projectId}`,
      iat: issuedAt,
      exp: issuedAt + 3600,
    };
    return `${encodeTokenPart({ alg: 'none', typ: 'JWT' })}.${encodeTokenPart(claims)}.`;
  }

  async function callOverHttp<Result>(
    callableName: string,
    data: unknown,
    userId: string | null,
  ): Promise<Result> {
    const headers = new Headers({ 'Content-Type': 'application/json' });
    if (userId) headers.set('Authorization', `Bearer ${buildEmulatorIdToken(userId)}`);

    const body = JSON.stringify({ data });
    const response = await fetch(`${functionsUrl}/${callableName}`, {
      method: 'POST',
      headers,
      body,
    });
    const { result, error } = await response.json();
    if (error) throw new AppError(error.details?.code ?? 'internal', error.details?.details);
    return result;
  }

  function createActionCaller(userId: string | null): CallAction {
    return async <Name extends ActionName>(action: Name, input: unknown) => {
      const request = { action, input };
      return (await callOverHttp<ActionResponse<Name>>(getCallableName(action), request, userId))
        .output;
    };
  }

  return { functionsUrl, buildEmulatorIdToken, callOverHttp, createActionCaller };
}
