import type { Sweep } from '../core/handlers';

export const accountSweeps: Record<string, Sweep> = {};
