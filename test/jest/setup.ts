import 'react-native-gesture-handler/jestSetup';

import { beforeEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { DEV_MEDIA_URL_PREFIX } from '../../dev/environment';
import { setConfiguration } from '../../src/services/configuration';
import { resetBackend } from './backend';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-maps', () => jest.requireActual('./mapsMock'));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('../../src/services/firebase', () => ({ getFirebaseClients: jest.fn() }));
jest.mock('../../src/services/actions', () => jest.requireActual('./backend').actionsMock);
jest.mock('../../src/services/listeners', () => jest.requireActual('./backend').listenersMock);

configure({ asyncUtilTimeout: 10_000 });
// The default, `setTimeout`, would render a query's result after the enclosing `act` has ended.
notifyManager.setScheduler(queueMicrotask);

beforeEach(async () => {
  AppState.currentState = 'active';
  onlineManager.setOnline(true);
  resetBackend();
  await AsyncStorage.clear();
  setConfiguration({
    firebase: { apiKey: 'test', projectId: 'demo-jest' },
    supportPhone: '+525500000000',
    privacyUrl: 'https://apapacho.example/privacidad',
    termsUrl: 'https://apapacho.example/terminos',
    mediaStore: {
      urlPrefix: DEV_MEDIA_URL_PREFIX,
      upload: jest.fn(async (_file, path) => DEV_MEDIA_URL_PREFIX + path),
      remove: jest.fn(async () => {}),
      getDownloadUri: (url) => url,
    },
    notifier: null,
    crashReporter: { record: jest.fn() },
    walletSheet: { present: jest.fn() },
  });
});
