/** Addresses of one local stack. Everything is derived from the port that serves the app. */

export const LOOPBACK_HOST = '127.0.0.1';
export const DEV_MEDIA_URL_PREFIX = 'dev-media://files/';

export function getPorts(appPort: number) {
  return {
    app: appPort,
    auth: appPort + 1,
    firestore: appPort + 2,
    functions: appPort + 3,
    hub: appPort + 4,
    logging: appPort + 5,
    firestoreWebSocket: appPort + 6,
    eventarc: appPort + 7,
    tasks: appPort + 8,
  };
}

/** The `demo-` prefix keeps the Firebase CLI and SDKs from reaching a real project. */
export function getProjectId(appPort: number): string {
  return `demo-apapacho-${appPort}`;
}
