/** `npm run dev`: the emulators, the seed and Expo, until Ctrl-C. */
import { networkInterfaces } from 'node:os';

import { context as createBuildContext } from 'esbuild';

import { LOOPBACK_HOST } from '../environment';
import { prepareDevFunctionsBundle, startEmulators } from './emulators';
import { startExpoServer } from './expoServer';
import { exitWithError, SetupError } from './preflight';
import { prepareData } from './prepareData';
import { waitForTerminationSignal } from './signals';
import { getDevStack, getEmulatorEnv, type Stack } from './stack';

function printFunctionError(logLine: string): void {
  if (logLine.includes('"severity":"ERROR"')) console.error(logLine);
}

function printInstructions(stack: Stack, url: string): void {
  console.log(`\nApapacho is ready: ${url}`);
  if (stack.bindHost !== LOOPBACK_HOST) {
    const lanInterface = Object.values(networkInterfaces())
      .flat()
      .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
    if (lanInterface) console.log(`On a phone: http://${lanInterface.address}:${stack.ports.app}`);
  }
  console.log(
    'The DEV tab at the right edge signs you in as a seeded person and shows sign-in codes.',
  );
  console.log('Press Ctrl-C to save the data and stop.\n');
}

async function main(): Promise<void> {
  const stack = getDevStack();
  Object.assign(process.env, getEmulatorEnv(stack));
  const terminationSignal = waitForTerminationSignal();

  const functionsBuild = await createBuildContext(await prepareDevFunctionsBundle(stack));
  await functionsBuild.rebuild();
  await functionsBuild.watch();

  const emulators = await startEmulators(stack, {
    includeFunctions: true,
    persistData: true,
    onLogLine: printFunctionError,
  });
  console.log('Starting the emulators and Expo…');
  const expo = startExpoServer(stack);

  async function runUntilEmulatorsExit(): Promise<void> {
    await Promise.all([emulators.ready.then(() => prepareData(stack)), expo.waitUntilBundled()]);
    printInstructions(stack, expo.url);
    await emulators.exited;
    throw new SetupError(`The emulators exited. See ${stack.stateDirectory}/emulators.log`);
  }

  async function waitForExpoExit(): Promise<void> {
    const { failed, exitCode, signal } = await expo.exited;
    // Ctrl-C reaches Expo too, and is no failure.
    if (failed && signal !== 'SIGINT') {
      throw new SetupError(`Expo exited with status=${signal ?? exitCode}.`);
    }
  }

  try {
    await Promise.race([runUntilEmulatorsExit(), waitForExpoExit(), terminationSignal]);
  } finally {
    console.log('Saving data and stopping…');
    await Promise.all([emulators.stop(), expo.stop()]);
  }
}

// The esbuild watcher, and a seed that was interrupted, would keep the process alive.
main().then(() => process.exit(0), exitWithError);
