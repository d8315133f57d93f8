import type { CrashReporter } from '../../src/ports/crashReporter';

export const consoleCrashReporter: CrashReporter = { record: (error) => console.error(error) };
