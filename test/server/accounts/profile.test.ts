import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { ADDRESSES } from '../../../dev/factories/addresses';
import { uploadIllustration } from '../../../dev/factories/photos';
import { createAccount, createUser } from '../../../dev/factories/users';
import { readDocument } from '../../../functions/src/core/firestore';
import { createTestServer } from '../../support/server';

const PROFILE = {
  name: '  Ana   López ',
  phone: '(55) 1234-5678',
  photoUrl: null,
  home: ADDRESSES.narvarte,
};
const NEW_PROFILE = { ...PROFILE, roles: ['owner'] };

describe('accounts.createProfile', () => {
  it('stores normalized values under the account id', async () => {
    const server = createTestServer();
    const { id, call } = await createAccount(server);
    await call('accounts.createProfile', NEW_PROFILE);

    expect(await readDocument(server.db, 'users', id)).toMatchObject({
      id,
      authSubject: id,
      name: 'Ana López',
      phone: '+525512345678',
      roles: ['owner'],
      borough: '09014',
    });
  });

  it('works with no media adapter', async () => {
    const server = createTestServer({ mediaAdmin: null });
    const { id, call } = await createAccount(server);
    await call('accounts.createProfile', NEW_PROFILE);
    expect(await readDocument(server.db, 'users', id)).toMatchObject({ photoUrl: null });
  });

  it('changes nothing when repeated', async () => {
    const server = createTestServer();
    const { id, call } = await createUser(server, { roles: ['caregiver'] });
    const expectedUser = await readDocument(server.db, 'users', id);
    await call('accounts.createProfile', NEW_PROFILE);
    expect(await readDocument(server.db, 'users', id)).toEqual(expectedUser);
  });

  it('refuses a token that has no account record', async () => {
    const call = createTestServer().callAction(randomUUID(), 'accounts.createProfile', NEW_PROFILE);
    await expect(call).rejects.toMatchObject({ code: 'accountMissing' });
  });

  it.each([
    ['the operator role', { roles: ['operator'] }, 'invalidInput'],
    ['no role', { roles: [] }, 'invalidInput'],
    ['a name of 81 characters', { name: 'a'.repeat(81) }, 'invalidInput'],
    ['an incomplete phone', { phone: '55 1234' }, 'invalidInput'],
    ['a photo on another server', { photoUrl: 'https://example.com/a.jpg' }, 'mediaUrlInvalid'],
    ['a distant borough', { home: { ...PROFILE.home, borough: '09013' } }, 'boroughMismatch'],
    [
      'a home in Toluca',
      { home: { ...PROFILE.home, lat: 19.2826, lng: -99.6557 } },
      'outsideServiceArea',
    ],
  ])('refuses %s', async (_title, overrides, code) => {
    const { call } = await createAccount(createTestServer());
    const input = { ...NEW_PROFILE, ...overrides };
    await expect(call('accounts.createProfile', input)).rejects.toMatchObject({ code });
  });
});

describe('accounts.updateProfile', () => {
  it('saves a new home and a foreign phone', async () => {
    const server = createTestServer();
    const { id, call } = await createUser(server);
    const changes = { phone: '+34 612 34 56 78', home: ADDRESSES.coyoacan };
    await call('accounts.updateProfile', { ...PROFILE, ...changes });

    expect(await readDocument(server.db, 'users', id)).toMatchObject({
      phone: '+34612345678',
      homeAddress: ADDRESSES.coyoacan.text,
      borough: '09003',
    });
  });

  it('ignores roles in its input', async () => {
    const server = createTestServer();
    const { id, call } = await createUser(server);
    await call('accounts.updateProfile', { ...PROFILE, roles: ['operator'] });
    expect(await readDocument(server.db, 'users', id)).toMatchObject({ roles: ['owner'] });
  });

  it("refuses another user's photo", async () => {
    const server = createTestServer();
    const { call } = await createUser(server);
    const photoUrl = await uploadIllustration(server, randomUUID(), { kind: 'portrait' });
    await expect(call('accounts.updateProfile', { ...PROFILE, photoUrl })).rejects.toMatchObject({
      code: 'mediaUrlInvalid',
    });
  });
});

describe('accounts.addRole', () => {
  it('makes an owner an unverified caregiver', async () => {
    const server = createTestServer();
    const { id, call } = await createUser(server);
    await call('accounts.addRole', { role: 'caregiver' });

    const user = await readDocument(server.db, 'users', id);
    const profile = await readDocument(server.db, 'caregiverProfiles', id);
    expect(user?.roles).toEqual(['owner', 'caregiver']);
    expect(profile).toMatchObject({ displayName: 'Ana L.', verification: 'none' });
  });

  it('keeps the caregiver profile when repeated', async () => {
    const server = createTestServer();
    const { id, call } = await createUser(server, { roles: ['caregiver'] });
    const bio = 'Trabajo desde casa y cuido perros desde hace seis años.';
    await call('caregivers.saveBio', { bio });
    await call('accounts.addRole', { role: 'caregiver' });
    expect(await readDocument(server.db, 'caregiverProfiles', id)).toMatchObject({ bio });
  });

  it('refuses the operator role', async () => {
    const { call } = await createUser(createTestServer());
    await expect(call('accounts.addRole', { role: 'operator' })).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });
});
