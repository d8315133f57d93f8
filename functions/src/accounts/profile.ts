import type { Transaction } from 'firebase-admin/firestore';

import type { ParsedInput } from '../../../domain/contract';
import { AppError } from '../../../domain/errors';
import { EMPTY_RATING } from '../../../domain/review';
import type { User } from '../../../domain/user';
import { applyUserChange, createCaregiverDocuments } from '../caregivers/userSync';
import { syncThreadIdentities } from '../chat/userSync';
import type { ServerContext } from '../core/context';
import { getDocumentRef, readDocument, runTransaction } from '../core/firestore';
import type { Handler } from '../core/handlers';
import { assertOwnMediaUrl } from '../core/media';
import { resolveAddressArea } from '../places/locate';

const DEFAULT_LOCALE = 'es-MX';

/** Validates only what differs from `savedUser`: new place data must not refuse a saved home. */
function buildProfileFields(
  context: ServerContext,
  userId: string,
  { name, phone, photoUrl, home }: ParsedInput<'accounts.updateProfile'>,
  savedUser?: User,
) {
  if (photoUrl && photoUrl !== savedUser?.photoUrl) {
    assertOwnMediaUrl(context, photoUrl, { userId, directory: 'photos' });
  }

  const isSavedPoint =
    home.lat === savedUser?.homeLat &&
    home.lng === savedUser.homeLng &&
    home.borough === savedUser.borough;
  const { borough, neighborhood } = isSavedPoint ? savedUser : resolveAddressArea(home);

  return {
    name,
    phone,
    photoUrl,
    homeAddress: home.text,
    homeLat: home.lat,
    homeLng: home.lng,
    borough,
    neighborhood,
  };
}

async function readUser({ db }: ServerContext, transaction: Transaction, userId: string) {
  const user = await readDocument(db, 'users', userId, transaction);
  if (!user) throw new AppError('profileRequired');
  return user;
}

export const createProfile: Handler<'accounts.createProfile'> = (context, input, { id }) =>
  runTransaction(context.db, async (transaction) => {
    const account = await readDocument(context.db, 'accounts', id, transaction);
    if (!account) throw new AppError('accountMissing');

    const isRepeatedCall = (await readDocument(context.db, 'users', id, transaction)) !== null;
    if (isRepeatedCall) return;

    const user: User = {
      ...buildProfileFields(context, id, input),
      id,
      authSubject: id,
      roles: [...new Set(input.roles)],
      locale: DEFAULT_LOCALE,
      ownerRating: EMPTY_RATING,
      createdAt: context.clock.now(),
    };
    transaction.create(getDocumentRef(context.db, 'users', id), user);
    if (user.roles.includes('caregiver')) createCaregiverDocuments(context, transaction, user);
  });

export const updateProfile: Handler<'accounts.updateProfile'> = async (context, input, { id }) => {
  const updatedUser = await runTransaction(context.db, async (transaction) => {
    const savedUser = await readUser(context, transaction, id);
    const user = { ...savedUser, ...buildProfileFields(context, id, input, savedUser) };
    await applyUserChange(context, transaction, savedUser, user);
    transaction.set(getDocumentRef(context.db, 'users', id), user);
    return user;
  });
  await syncThreadIdentities(context, updatedUser);
};

export const addRole: Handler<'accounts.addRole'> = (context, { role }, { id }) =>
  runTransaction(context.db, async (transaction) => {
    const savedUser = await readUser(context, transaction, id);
    if (savedUser.roles.includes(role)) return;

    const user = { ...savedUser, roles: [...savedUser.roles, role] };
    transaction.set(getDocumentRef(context.db, 'users', id), user);
    if (role === 'caregiver') createCaregiverDocuments(context, transaction, user);
  });
