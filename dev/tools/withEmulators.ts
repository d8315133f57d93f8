/** Runs a command against empty emulators. */
import { rm } from 'node:fs/promises';

import { build } from 'esbuild';
import execa from 'execa';

import { prepareDevFunctionsBundle, startEmulators } from './emulators';
import { assertUsedIndexesDeclared } from './indexUsage';
import { exitWithError, SetupError } from './preflight';
import { waitForTerminationSignal } from './signals';
import { getEmulatorEnv, getTestStack } from './stack';

async function main(): Promise<void> {
  const commandIndex = process.argv.findIndex((arg, index) => index >= 2 && !arg.startsWith('--'));
  const flags = process.argv.slice(2, commandIndex);
  const [command, ...args] = commandIndex < 0 ? [] : process.argv.slice(commandIndex);
  const includeFunctions = flags.includes('--functions');
  if (!command) {
    throw new SetupError(
      'Usage: withEmulators.ts [--functions] [--check-indexes] <command> [args]',
    );
  }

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
    // Outside CI, a filtered run may use no index at all.
    if (flags.includes('--check-indexes')) {
      await assertUsedIndexesDeclared(stack, Boolean(process.env.CI));
    }
  } finally {
    await emulators.stop();
  }
}

main().catch(exitWithError);
