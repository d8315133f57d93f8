import '../../src/services/tracking/locationTask';
import './insecureContext';

import { registerRootComponent } from 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { App } from '../../src/App';
import { getIdToken, signInWithToken } from '../../src/services/auth';
import { setConfiguration } from '../../src/services/configuration';
import { ENVIRONMENT_SETTINGS } from '../../src/services/environmentSettings';
import { getFirebaseClients } from '../../src/services/firebase';
import { getDatabase } from '../../src/services/firestore';
import { consoleCrashReporter } from './consoleCrashReporter';
import { deviceMediaStore } from './deviceMediaStore';
import { devWalletSheet, DevWalletSheetHost } from './devWalletSheet';
import { readFileBytes } from './fileBytes';
import { createHttpMediaStore } from './httpMediaStore';
import { DevPanel } from './panel/DevPanel';
import { callableClient, STACK_ADDRESS } from './stackAddress';

const { hostname, ports, projectId } = STACK_ADDRESS;
const { functionsUrl } = callableClient;
const httpMediaStore = createHttpMediaStore({ functionsUrl, getIdToken, readFileBytes });

setConfiguration({
  firebase: { apiKey: 'emulator', projectId },
  supportPhone: ENVIRONMENT_SETTINGS.supportPhone ?? '+52 55 0000 0000',
  privacyUrl: ENVIRONMENT_SETTINGS.privacyUrl ?? 'https://apapacho.example/privacidad',
  termsUrl: ENVIRONMENT_SETTINGS.termsUrl ?? 'https://apapacho.example/terminos',
  mediaStore: process.env.EXPO_PUBLIC_DEV_MEDIA === 'device' ? deviceMediaStore : httpMediaStore,
  // The server's stand-in records notifications for every user, so no device has to register.
  notifier: { register: async () => {}, unregister: async () => {} },
  crashReporter: consoleCrashReporter,
  walletSheet: devWalletSheet,
});

const { auth, functions } = getFirebaseClients();
connectAuthEmulator(auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
connectFunctionsEmulator(functions, hostname, ports.functions);
connectFirestoreEmulator(getDatabase(), hostname, ports.firestore);

// Browser tests sign in with a token that they mint through the Auth emulator.
Object.assign(globalThis, { signInWithToken });

function DevApp() {
  return (
    <App>
      <DevWalletSheetHost />
      {!('isDevPanelHidden' in globalThis) && <DevPanel />}
    </App>
  );
}

registerRootComponent(DevApp);
