import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createCallableClient } from '../callableClient';
import { getPorts, getProjectId } from '../environment';

// The emulators run on the machine that served this bundle.
const appHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
const { hostname, port } = new URL(`http://${appHost}`);

export const STACK_ADDRESS = {
  hostname,
  ports: getPorts(Number(port)),
  projectId: getProjectId(Number(port)),
};

export const callableClient = createCallableClient(hostname, Number(port));
