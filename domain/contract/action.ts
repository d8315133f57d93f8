import * as z from 'zod';

import { compositeIdSchema, instantSchema } from '../fields';
import type { Role } from '../user';

/** Who may call an action: anyone, a signed-in account, a user with a profile, or one role. */
export type Access = 'public' | 'account' | 'user' | Role;

interface ActionDefinition {
  access: Access;
  input: z.ZodType;
  /** Declares the result's type. Results are not parsed. */
  output: z.ZodType;
}

/** Actions by name. The part of a name before the dot is the callable that serves it. */
export type ActionDefinitions = Record<`${string}.${string}`, ActionDefinition>;

/** The position after which a list ordered by time continues. Null asks for the first page. */
export const cursorSchema = z.object({ instant: instantSchema, id: compositeIdSchema }).nullable();

export type Cursor = z.infer<typeof cursorSchema>;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor;
}
