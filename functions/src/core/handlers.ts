import type { ActionAccess, ActionName, ActionOutput, ParsedInput } from '../../../domain/contract';
import type { Account, Role, User } from '../../../domain/user';
import type { ServerContext } from './context';

interface CallerByAccess extends Record<'user' | Role, User> {
  public: null;
  account: Account;
}

/** Runs after the caller has been authorized and the input parsed. */
export type Handler<Name extends ActionName> = (
  context: ServerContext,
  input: ParsedInput<Name>,
  caller: CallerByAccess[ActionAccess<Name>],
) => Promise<ActionOutput<Name>>;

/** The handlers of a group of action definitions. */
export type Handlers<Definitions> = {
  [Name in keyof Definitions & ActionName]: Handler<Name>;
};

export type Sweep = (context: ServerContext) => Promise<void>;
