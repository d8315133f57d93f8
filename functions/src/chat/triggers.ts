import type { ServerContext } from '../core/context';

export function createChatTriggers(_getContext: () => ServerContext) {
  return {};
}
