import type { ServerContext } from '../core/context';

export function createBookingTriggers(_getContext: () => ServerContext) {
  return {};
}
