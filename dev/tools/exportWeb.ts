/** Exports the web app with the dev entry into `dev/dist`, for browser tests and benchmarks. */
import execa from 'execa';

import { OFFLINE_ENV } from '../../scripts/offlineEnv';
import { exitWithError } from './preflight';

// Expo reads a word after a boolean flag as its value, so the project directory follows a string flag.
execa('expo', ['export', '--no-minify', '--platform', 'web', '--output-dir', 'dist', 'dev'], {
  env: { ...process.env, ...OFFLINE_ENV },
  preferLocal: true,
  stdout: 'ignore',
  stderr: 'inherit',
}).catch(exitWithError);
