import type { Sweep } from '../core/handlers';

export const trackingSweeps: Record<string, Sweep> = {};
