/** The app's services without its React tree. `simulatedPhone.ts` bundles and runs this. */
import '../../../src/services/tracking/locationTask';

import { connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';

import { LOOPBACK_HOST } from '../../../dev/environment';
import { setConfiguration } from '../../../src/services/configuration';
import { getFirebaseClients } from '../../../src/services/firebase';

export { callAction } from '../../../src/services/actions';
export { signInWithToken } from '../../../src/services/auth';
export { applyTrackingPlan } from '../../../src/services/tracking/tracker';

export function connectEmulators({ projectId, ports }, crashReporter) {
  setConfiguration({ firebase: { apiKey: 'emulator', projectId }, crashReporter });
  const { auth, functions } = getFirebaseClients();
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${ports.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(functions, LOOPBACK_HOST, ports.functions);
}
