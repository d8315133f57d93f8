import type { ErrorDetails } from '../../../domain/errors';

export type ErrorMessages<Code extends string> = Record<
  Code,
  string | ((details: ErrorDetails) => string)
>;
