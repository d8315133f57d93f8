import { availableParallelism } from 'node:os';

import execa from 'execa';

import { OFFLINE_ENV } from './offlineEnv';

export async function runExpoExport(args: string[], stdout: 'inherit' | 'ignore'): Promise<void> {
  // Metro's default leaves one of two cores idle.
  await execa('expo', ['export', '--max-workers', String(availableParallelism()), ...args], {
    env: { ...process.env, ...OFFLINE_ENV },
    preferLocal: true,
    stdout,
    stderr: 'inherit',
  });
}
