import path from 'node:path';

import { OFFLINE_ENV } from '../../scripts/offlineEnv';
import { getPorts, getProjectId, LOOPBACK_HOST } from '../environment';

const DEFAULT_APP_PORT = 8081;
// Lets the tests run beside `npm run dev`.
const TEST_PORT_OFFSET = 10;

export interface Stack {
  projectId: string;
  ports: ReturnType<typeof getPorts>;
  /** The interface that the emulators listen on. */
  bindHost: string;
  /** Holds the functions bundle, uploads, the clock offset, exported data and logs. */
  stateDirectory: string;
}

function describeStack(appPort: number, bindHost: string): Stack {
  const projectId = getProjectId(appPort);
  const stateDirectory = path.resolve('.emulators', projectId);
  return { projectId, ports: getPorts(appPort), bindHost, stateDirectory };
}

function getAppPort(): number {
  return Number(process.env.APP_PORT ?? DEFAULT_APP_PORT);
}

export function getDevStack(): Stack {
  return describeStack(getAppPort(), process.env.DEV_LAN === '1' ? '0.0.0.0' : LOOPBACK_HOST);
}

export function getTestStack(): Stack {
  return describeStack(getAppPort() + TEST_PORT_OFFSET, LOOPBACK_HOST);
}

/** Returns the variables that point the Admin SDK at the stack's emulators. */
export function getEmulatorEnv({ projectId, ports }: Stack): Record<string, string> {
  return {
    ...OFFLINE_ENV,
    GCLOUD_PROJECT: projectId,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  };
}
