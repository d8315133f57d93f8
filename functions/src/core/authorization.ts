import type { Access } from '../../../domain/contract/action';
import { AppError } from '../../../domain/errors';
import type { Account, User } from '../../../domain/user';
import type { ServerContext } from './context';
import { readDocument } from './firestore';

/** Reads the caller from Firestore on every call, because a token outlives a revoked role. */
export async function authorizeCaller(
  { db }: ServerContext,
  access: Access,
  userId: string | null,
): Promise<Account | User | null> {
  if (access === 'public') return null;
  if (!userId) throw new AppError('unauthenticated');

  if (access === 'account') {
    const account = await readDocument(db, 'accounts', userId);
    if (!account) throw new AppError('accountMissing');
    return account;
  }

  // A user document exists only while its account record does.
  const user = await readDocument(db, 'users', userId);
  if (!user) throw new AppError('profileRequired');
  if (access !== 'user' && !user.roles.includes(access)) throw new AppError('forbidden');
  return user;
}
