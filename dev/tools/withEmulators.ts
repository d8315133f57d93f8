/** Runs a command against empty emulators: `withEmulators.ts [--functions] <command> [args]`. */
import { rm } from 'node:fs/promises';

import { build } from 'esbuild';
import execa from 'execa';

import { prepareDevFunctionsBundle, startEmulators } from './emulators';
import { exitWithError, SetupError } from './preflight';
import { waitForTerminationSignal } from './signals';
import { getEmulatorEnv, getTestStack } from './stack';

async function main(): Promise<void> {
  const includeFunctions = process.argv[2] === '--functions';
  const [command, ...args] = process.argv.slice(includeFunctions ? 3 : 2);
  if (!command) throw new SetupError('Usage: withEmulators.ts [--functions] <command> [args]');

  const stack = getTestStack();
  await rm(stack.stateDirectory, { recursive: true, force: true });
  if (includeFunctions) await build(await prepareDevFunctionsBundle(stack));

  const emulators = await startEmulators(stack, { includeFunctions, persistData: false });
  const terminationSignal = waitForTerminationSignal();
  void terminationSignal.then(emulators.stop);

  try {
    await emulators.ready;
    const subprocess = execa(command, args, {
      env: { ...process.env, ...getEmulatorEnv(stack) },
      preferLocal: true,
      stdio: 'inherit',
      reject: false,
    });
    void terminationSignal.then(() => subprocess.kill('SIGINT'));
    process.exitCode = (await subprocess).exitCode ?? 1;
  } finally {
    await emulators.stop();
  }
}

main().catch(exitWithError);
