import type { ActionDefinitions } from './action';

export type TrackingErrorCode = 'outsideServiceTime';

export const trackingActions = {} as const satisfies ActionDefinitions;
