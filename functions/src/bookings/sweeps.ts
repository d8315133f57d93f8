import type { Sweep } from '../core/handlers';

export const bookingSweeps: Record<string, Sweep> = {};
