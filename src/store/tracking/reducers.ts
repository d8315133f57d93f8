import { persistSlice } from '../persistence';
import { trackingSlice } from './trackingSlice';

export function createTrackingReducers() {
  return { tracking: persistSlice(trackingSlice, { version: 1, blacklist: ['sharing'] }) };
}
