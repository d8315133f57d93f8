import type { ActionDefinitions } from './action';

export type ChatErrorCode = 'blocked';

export const chatActions = {} as const satisfies ActionDefinitions;
