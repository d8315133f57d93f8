import { compileFunction } from 'node:vm';

import { build } from 'esbuild';

import { getTestStack } from '../../../dev/tools/stack';

/** Runs the app's native code paths in Node, with in-memory versions of the native modules. */
export async function createSimulatedPhone(getDeviceTime: () => number) {
  const storage = new Map();
  const taskHandlers = new Map();
  const registeredTaskNames = new Set();
  const crashReports = [];

  const nativeModules = {
    'react-native': { AppState: { currentState: 'active' } },
    '@react-native-community/netinfo': { configure() {}, addEventListener: () => () => {} },
    '@react-native-async-storage/async-storage': {
      getItem: async (key) => storage.get(key) ?? null,
      setItem: async (key, value) => void storage.set(key, value),
      removeItem: async (key) => void storage.delete(key),
    },
    'expo-task-manager': { defineTask: (name, handler) => taskHandlers.set(name, handler) },
    'expo-location': {
      Accuracy: { High: 4 },
      hasStartedLocationUpdatesAsync: async (name) => registeredTaskNames.has(name),
      startLocationUpdatesAsync: async (name) => void registeredTaskNames.add(name),
      stopLocationUpdatesAsync: async (name) => void registeredTaskNames.delete(name),
    },
  };

  const { outputFiles } = await build({
    entryPoints: ['test/e2e/support/phoneEntry.ts'],
    bundle: true,
    write: false,
    format: 'cjs',
    platform: 'neutral',
    conditions: ['react-native'],
    mainFields: ['react-native', 'main'],
    external: Object.keys(nativeModules),
    define: { 'Date.now': 'getDeviceTime' },
  });
  const evaluateBundle = compileFunction(outputFiles[0].text, [
    'module',
    'require',
    'getDeviceTime',
  ]);

  /** Starts a new instance of the app. Only storage and task registrations carry over. */
  function launchApp() {
    const module = { exports: {} };
    evaluateBundle(module, (name) => nativeModules[name], getDeviceTime);
    module.exports.connectEmulators(getTestStack(), {
      record: (error) => crashReports.push(error),
    });
    return module.exports;
  }

  /** Runs every registered task with `locations`, as the system does. */
  async function deliverLocations(locations) {
    for (const name of registeredTaskNames) {
      await taskHandlers.get(name)({ data: { locations }, error: null });
    }
  }

  return { launchApp, deliverLocations, crashReports };
}
