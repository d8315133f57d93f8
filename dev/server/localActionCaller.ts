import type { CallAction } from '../../domain/contract';
import type { ServerContext } from '../../functions/src/core/context';
import { dispatchAction } from '../../functions/src/dispatch';

/** Calls actions in this process, as `userId` or signed out if it is null. */
export function createLocalActionCaller(context: ServerContext, userId: string | null): CallAction {
  return ((action, input) => dispatchAction(context, { action, input }, userId)) as CallAction;
}
