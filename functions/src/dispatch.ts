import * as z from 'zod';

import { ACTIONS, type ActionName } from '../../domain/contract';
import { AppError } from '../../domain/errors';
import { accountHandlers } from './accounts/handlers';
import { adminBookingHandlers } from './admin/bookingHandlers';
import { adminCaregiverHandlers } from './admin/caregiverHandlers';
import { bookingHandlers } from './bookings/handlers';
import { caregiverHandlers } from './caregivers/handlers';
import { chatHandlers } from './chat/handlers';
import { authorizeCaller } from './core/authorization';
import type { ServerContext } from './core/context';
import type { Handlers } from './core/handlers';
import { placeHandlers } from './places/handlers';
import { searchHandlers } from './search/handlers';
import { trackingHandlers } from './tracking/handlers';

const HANDLERS: Handlers<typeof ACTIONS> = {
  ...accountHandlers,
  ...placeHandlers,
  ...caregiverHandlers,
  ...searchHandlers,
  ...bookingHandlers,
  ...chatHandlers,
  ...trackingHandlers,
  ...adminCaregiverHandlers,
  ...adminBookingHandlers,
};

// TypeScript cannot correlate a handler with the schema that is looked up by the same key.
type UntypedHandler = (context: ServerContext, input: unknown, caller: unknown) => Promise<unknown>;

const requestSchema = z.object({
  action: z.enum(Object.keys(ACTIONS) as ActionName[]),
  input: z.unknown(),
});

function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new AppError('invalidInput', { field: result.error.issues[0]?.path.join('.') ?? '' });
}

/** Authorizes the caller, parses the input and runs the handler of the action in `request`. */
export async function dispatchAction(
  context: ServerContext,
  request: unknown,
  userId: string | null,
): Promise<unknown> {
  const { action, input } = parseInput(requestSchema, request);
  const definition = ACTIONS[action];
  const caller = await authorizeCaller(context, definition.access, userId);
  const handler = HANDLERS[action] as UntypedHandler;
  return handler(context, parseInput<unknown>(definition.input, input), caller);
}
