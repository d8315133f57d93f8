/** Exports the web app with the dev entry into `dev/dist`, for browser tests and benchmarks. */
import { runExpoExport } from '../../scripts/runExpoExport';
import { exitWithError } from './preflight';

// Expo reads a word after a boolean flag as its value, so `dev` must follow a string flag.
const ARGS = ['--no-minify', '--platform', 'web', '--output-dir', 'dist', 'dev'];

runExpoExport(ARGS, 'ignore').catch(exitWithError);
