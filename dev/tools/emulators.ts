import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import execa from 'execa';

import { prepareFunctionsBundle } from '../../scripts/bundleFunctions';
import { OFFLINE_ENV } from '../../scripts/offlineEnv';
import { LOOPBACK_HOST } from '../environment';
import { assertEmulatorPrerequisites, assertPortsFree, SetupError } from './preflight';
import type { Stack } from './stack';

const READY_MESSAGE = 'All emulators ready';

interface EmulatorOptions {
  includeFunctions: boolean;
  /** Imports the last run's data, and exports it again on exit. */
  persistData: boolean;
  onLogLine?: (line: string) => void;
}

export interface Emulators {
  /** Resolves when the emulators accept requests, and rejects if they exit first. */
  ready: Promise<void>;
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

function getFunctionsDirectory(stack: Stack): string {
  return path.join(stack.stateDirectory, 'functions');
}

export function prepareDevFunctionsBundle(stack: Stack) {
  const entryPoint = process.env.FUNCTIONS_ENTRY ?? 'dev/server/index.ts';
  return prepareFunctionsBundle(entryPoint, getFunctionsDirectory(stack));
}

function buildFirebaseConfig(stack: Stack, includeFunctions: boolean) {
  const { ports, bindHost } = stack;
  const functions = { source: path.relative('.', getFunctionsDirectory(stack)) };
  return {
    firestore: { rules: 'firestore.rules' },
    functions: includeFunctions ? functions : undefined,
    emulators: {
      auth: { host: bindHost, port: ports.auth },
      firestore: { host: bindHost, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host: bindHost, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // Each server test uses a project of its own.
      singleProjectMode: false,
    },
  };
}

export async function startEmulators(stack: Stack, options: EmulatorOptions): Promise<Emulators> {
  assertEmulatorPrerequisites();
  await assertPortsFree(stack.bindHost, Object.values(stack.ports));
  await mkdir(stack.stateDirectory, { recursive: true });

  // The Firebase CLI takes the directory of its configuration file as the project root.
  const configPath = `firebase.${stack.projectId}.json`;
  await writeFile(configPath, JSON.stringify(buildFirebaseConfig(stack, options.includeFunctions)));

  const args = ['emulators:start', '--config', configPath, '--project', stack.projectId];
  args.push('--only', options.includeFunctions ? 'auth,firestore,functions' : 'auth,firestore');
  if (options.persistData) {
    const dataDirectory = path.join(stack.stateDirectory, 'data');
    args.push('--export-on-exit', dataDirectory);
    if (existsSync(dataDirectory)) args.push('--import', dataDirectory);
  }

  // Detached, so that Ctrl-C reaches the CLI only once: a second signal would abort its export.
  const subprocess = execa('firebase', args, {
    env: { ...process.env, ...OFFLINE_ENV },
    detached: true,
    stdin: 'ignore',
    all: true,
    buffer: false,
    reject: false,
  });
  const exited = subprocess.then(() => rm(configPath, { force: true }));

  const logPath = path.join(stack.stateDirectory, 'emulators.log');
  const output = subprocess.all as Readable;
  output.pipe(createWriteStream(logPath));
  const ready = new Promise<void>((resolve, reject) => {
    createInterface(output).on('line', (line) => {
      if (line.includes(READY_MESSAGE)) resolve();
      options.onLogLine?.(line);
    });
    void exited.then(() => reject(new SetupError(`The emulators exited. See ${logPath}`)));
  });

  return {
    ready,
    exited,
    async stop() {
      if (!subprocess.killed) subprocess.kill('SIGINT');
      await exited;
    },
  };
}
