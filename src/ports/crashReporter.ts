export interface CrashReporter {
  record(error: unknown): void;
}
