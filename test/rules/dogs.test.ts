import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { expect, it } from 'vitest';

import { DEV_MEDIA_URL_PREFIX } from '../../dev/environment';
import { buildDog } from '../../dev/factories/dogs';
import { createOwner, createUser } from '../../dev/factories/users';
import { addDays, toDay } from '../../domain/time';
import { createRulesEnvironment } from '../support/rules';

async function createDogFixture() {
  const { server, connectClient } = await createRulesEnvironment();
  const owner = await createOwner(server);
  const getDogs = (userId: string | null) => connectClient(userId).collection('dogs');
  return { server, owner, savedDog: owner.dogs[0], ownDogs: getDogs(owner.id), getDogs };
}

it('lets an owner create, edit, archive and list their dogs', async () => {
  const { owner, ownDogs } = await createDogFixture();
  const dog = buildDog(owner.id, { breed: '', birthDate: null, weightKg: null });

  await assertSucceeds(ownDogs.doc(dog.id).set(dog));
  await assertSucceeds(ownDogs.doc(dog.id).update({ weightKg: 4.5, birthDate: '2020-08-09' }));
  await assertSucceeds(ownDogs.doc(dog.id).update({ archived: true }));
  expect((await ownDogs.where('ownerId', '==', owner.id).limit(50).get()).size).toBe(2);
});

it('accepts every field at its limit', async () => {
  const { owner, ownDogs } = await createDogFixture();
  const dog = buildDog(owner.id, {
    name: 'ñ'.repeat(80),
    birthDate: toDay(Date.now()),
    weightKg: 120,
    medication: 'á'.repeat(2000),
    routine: '🐶'.repeat(1000),
    photoUrl: `${DEV_MEDIA_URL_PREFIX}${owner.id}/photos/${randomUUID()}.jpg`,
  });
  await assertSucceeds(ownDogs.doc(dog.id).set(dog));
});

it('denies each invalid field', async () => {
  const { savedDog, ownDogs } = await createDogFixture();
  const noteFields = ['medication', 'diet', 'routine', 'vaccines', 'temperament', 'vet'];
  const invalidChanges = [
    { id: randomUUID() },
    { ownerId: randomUUID() },
    { name: '  ' },
    { name: 'a'.repeat(81) },
    { breed: 'a'.repeat(81) },
    { size: 'giant' },
    { birthDate: '15/03/2022' },
    { birthDate: '2022-02-30' },
    { birthDate: '2022-13-01' },
    { birthDate: addDays(toDay(Date.now()), 2) },
    { weightKg: 0 },
    { weightKg: 120.5 },
    { weightKg: '4.5' },
    { photoUrl: `${DEV_MEDIA_URL_PREFIX}${randomUUID()}/photos/${randomUUID()}.jpg` },
    { archived: 'no' },
    { unknownField: true },
    ...[...noteFields, 'emergencyContact'].map((field) => ({ [field]: 'a'.repeat(2001) })),
  ];

  for (const changes of invalidChanges) {
    await expect(
      ownDogs.doc(savedDog.id).update(changes),
      Object.keys(changes).join(),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  }
});

it('denies deleting a dog, which bookings refer to', async () => {
  const { savedDog, ownDogs } = await createDogFixture();
  await assertFails(ownDogs.doc(savedDog.id).delete());
});

it("denies reading another owner's dogs", async () => {
  const { server, owner, savedDog, getDogs } = await createDogFixture();
  const dogs = getDogs((await createUser(server)).id);
  await assertFails(dogs.doc(savedDog.id).get());
  await assertFails(dogs.where('ownerId', '==', owner.id).limit(50).get());
});

it("denies overwriting another owner's dog", async () => {
  const { server, savedDog, getDogs } = await createDogFixture();
  const { id: ownerId } = await createUser(server);
  const dogRef = getDogs(ownerId).doc(savedDog.id);
  await assertFails(dogRef.set({ ...savedDog, ownerId }));
});

it('denies creating a dog without the owner role', async () => {
  const { server, getDogs } = await createDogFixture();
  const dog = buildDog((await createUser(server, { roles: ['caregiver'] })).id);
  await assertFails(getDogs(dog.ownerId).doc(dog.id).set(dog));
});

it('denies creating a dog with the token of a deleted account', async () => {
  const { owner, ownDogs } = await createDogFixture();
  await owner.call('accounts.deleteAccount', {});
  const dog = buildDog(owner.id);
  await assertFails(ownDogs.doc(dog.id).set(dog));
});
