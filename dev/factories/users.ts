import { randomUUID } from 'node:crypto';

import type { CallAction } from '../../domain/contract';
import type { Dog } from '../../domain/dog';
import type { Party } from '../../domain/party';
import type { Address } from '../../domain/place';
import { setOperatorRole } from '../../functions/src/accounts/operatorRole';
import { getDocumentRef } from '../../functions/src/core/firestore';
import { findSignInCode } from '../devActions';
import type { LocalServer } from '../server/localServer';
import { ADDRESSES } from './addresses';
import { buildDog } from './dogs';
import { uploadIllustration } from './photos';

export interface UserClient {
  id: string;
  email: string;
  /** Calls an action as this user. */
  call: CallAction;
}

export interface OwnerClient extends UserClient {
  dogs: Dog[];
}

export interface UserOptions {
  email?: string;
  name?: string;
  phone?: string;
  home?: Address;
  roles?: Party[];
  /** Selects the user's illustrations. */
  variant?: number;
}

/** Signs in through the real code flow. The account has no profile yet. */
export async function createAccount(
  server: LocalServer,
  email = `${randomUUID()}@example.com`,
): Promise<UserClient> {
  await server.callAction(null, 'accounts.requestCode', { address: email });
  const code = findSignInCode(await server.mailbox.list(), email);
  const { userId } = await server.callAction(null, 'accounts.verifyCode', { address: email, code });
  return { id: userId, email, call: (action, input) => server.callAction(userId, action, input) };
}

export async function createUser(
  server: LocalServer,
  options: UserOptions = {},
): Promise<UserClient> {
  const user = await createAccount(server, options.email);
  await user.call('accounts.createProfile', {
    name: options.name ?? 'Ana López',
    phone: options.phone ?? '55 1234 5678',
    photoUrl: await uploadIllustration(server, user.id, {
      kind: 'portrait',
      variant: options.variant ?? 3,
    }),
    home: options.home ?? ADDRESSES.narvarte,
    roles: options.roles ?? ['owner'],
  });
  return user;
}

export async function createDog(
  server: LocalServer,
  ownerId: string,
  overrides: Partial<Dog> = {},
): Promise<Dog> {
  const dog = buildDog(ownerId, overrides);
  await getDocumentRef(server.context.db, 'dogs', dog.id).set(dog);
  return dog;
}

/** Creates an owner, by default with one small dog and a home in Narvarte. */
export async function createOwner(
  server: LocalServer,
  { dogs = [{}], ...options }: UserOptions & { dogs?: Partial<Dog>[] } = {},
): Promise<OwnerClient> {
  const user = await createUser(server, options);
  return { ...user, dogs: await Promise.all(dogs.map((dog) => createDog(server, user.id, dog))) };
}

export async function createOperator(
  server: LocalServer,
  options: UserOptions = {},
): Promise<UserClient> {
  const user = await createUser(server, { name: 'Olivia Paredes', variant: 5, ...options });
  await setOperatorRole(server.context, user.id, true);
  return user;
}
