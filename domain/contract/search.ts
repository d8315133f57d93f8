import type { ActionDefinitions } from './action';

export const searchActions = {} as const satisfies ActionDefinitions;
