import { randomUUID } from 'node:crypto';

import { collection, doc, getDoc, getDocs, limit, query, where } from 'firebase/firestore';
import { expect, test } from 'vitest';

import { ADDRESSES } from '../../dev/factories/addresses';
import { buildSchedule, createBooking } from '../../dev/factories/bookings';
import { createCaregiver } from '../../dev/factories/caregivers';
import { takeDatabaseSnapshot } from '../../dev/factories/databaseSnapshot';
import { sendMessage } from '../../dev/factories/messages';
import { createOwner } from '../../dev/factories/users';
import { WALLET_TOKENS } from '../../dev/walletTokens';
import { ACTIONS } from '../../domain/contract';
import { DAY_MS } from '../../domain/time';
import { buildSearchInput } from '../support/caregiverSearch';
import { createRulesEnvironment } from '../support/rules';

// Each value is unique in the scenario, and the coordinates are finer than any public pin.
const CAREGIVER = {
  name: 'Mariana Ortigoza',
  email: 'privado-cuidadora@example.com',
  phone: '+525587650001',
  home: { text: 'Uxmal 351 int 7', lat: 19.393517, lng: -99.154129, borough: '09014' },
};
const OWNER = {
  name: 'Ana Landeros',
  email: 'privado-duena@example.com',
  phone: '+525587650002',
  home: { text: 'Amores 1121 int 9', lat: 19.380917, lng: -99.167731, borough: '09014' },
};

function listSecrets(party, { name, email, phone, home }) {
  const values = {
    surname: name.split(' ')[1],
    email,
    phone,
    street: home.text,
    lat: home.lat,
    lng: home.lng,
  };
  return Object.entries(values).map(([field, value]) => ({ id: `${party}.${field}`, value }));
}

const CAREGIVER_SECRETS = [
  ...listSecrets('caregiver', CAREGIVER),
  { id: 'caregiver.identityFiles', value: '/private/' },
];
const OWNER_SECRETS = listSecrets('owner', OWNER);

/** Every action that returns data to a signed-in user who is not an operator. */
const READ_ACTIONS = Object.entries(ACTIONS)
  .filter(([, { access }]) => access !== 'public' && access !== 'operator')
  .filter(([, { output }]) => output.def.type !== 'void')
  .map(([name]) => name);

function ignoreDenial(error) {
  if (error.code !== 'permission-denied') throw error;
}

/** An accepted stay and an accepted walk, a chat, and a third user who has both roles. */
async function createUnpaidScenario() {
  const { server, connectClient } = await createRulesEnvironment();
  const caregiver = await createCaregiver(server, { ...CAREGIVER, roles: ['caregiver', 'owner'] });
  const owner = await createOwner(server, OWNER);
  const stranger = await createOwner(server, { roles: ['owner', 'caregiver'] });

  const staySchedule = buildSchedule('boarding', server.clock.now() + 7 * DAY_MS, 2);
  const walkSchedule = buildSchedule('walk', server.clock.now() + 3 * DAY_MS, 1);
  const acceptBooking = (schedule) =>
    createBooking(server, { owner, caregiver, schedule, status: 'accepted' });
  const bookings = {
    stay: await acceptBooking(staySchedule),
    walk: await acceptBooking(walkSchedule),
  };
  const { threadId } = await sendMessage(server, { owner, caregiver, body: 'Hola' });

  async function readDocuments(viewer) {
    const db = connectClient(viewer.id);
    const paths = (await takeDatabaseSnapshot(server.db)).map(({ path }) => path);
    const filters = [
      where('ownerId', '==', viewer.id),
      where('caregiverId', '==', viewer.id),
      where('participantIds', 'array-contains', viewer.id),
      where('threadId', '==', threadId),
    ];
    const queries = [...new Set(paths.map((path) => path.split('/')[0]))]
      .map((name) => query(collection(db, name), limit(50)))
      .flatMap((all) => [all, ...filters.map((filter) => query(all, filter))]);

    return Promise.all([
      ...paths.map((path) => getDoc(doc(db, path)).then((result) => result.data(), ignoreDenial)),
      ...queries.map((list) =>
        getDocs(list).then(({ docs }) => docs.map((result) => result.data()), ignoreDenial),
      ),
    ]);
  }

  function callReadActions(viewer, schedule) {
    // One input serves every action, because each schema drops the fields that it does not declare.
    const input = {
      ...schedule,
      ...buildSearchInput(schedule),
      ...ADDRESSES.roma,
      caregiverId: caregiver.id,
      caregiverIds: [caregiver.id, owner.id],
      dogIds: (viewer.dogs ?? owner.dogs).map((dog) => dog.id),
      bookingId: schedule.service === 'walk' ? bookings.walk.id : bookings.stay.id,
      threadId,
      messageId: randomUUID(),
      mode: 'foreground',
      points: [],
    };
    return Promise.all(
      READ_ACTIONS.map((action) =>
        viewer.call(action, input).catch((error) => {
          expect(error.code, `${action}: ${error.message}`).not.toBe('invalidInput');
          return error.message;
        }),
      ),
    );
  }

  /** Lists the `secrets` that appear in anything that `viewer` can read, call or be sent. */
  async function findExposedSecrets(viewer, secrets) {
    const freeTime = server.clock.now() + 20 * DAY_MS;
    const content = JSON.stringify([
      await readDocuments(viewer),
      await callReadActions(viewer, buildSchedule('boarding', freeTime, 2)),
      await callReadActions(viewer, buildSchedule('walk', freeTime, 1)),
      (await server.notifications.list()).filter(({ userId }) => userId === viewer.id),
    ]);
    expect(content).toContain('Mariana O.');
    return secrets.filter(({ value }) => content.includes(value)).map(({ id }) => id);
  }

  const payBooking = ({ id }) =>
    owner.call('bookings.pay', { bookingId: id, walletToken: WALLET_TOKENS.approve });
  return { caregiver, owner, stranger, bookings, payBooking, findExposedSecrets };
}

test('before payment, no private detail of one user reaches another', async () => {
  const { caregiver, owner, stranger, findExposedSecrets } = await createUnpaidScenario();

  expect(await findExposedSecrets(owner, CAREGIVER_SECRETS)).toEqual([]);
  expect(await findExposedSecrets(caregiver, OWNER_SECRETS)).toEqual([]);
  expect(await findExposedSecrets(stranger, [...CAREGIVER_SECRETS, ...OWNER_SECRETS])).toEqual([]);
});

test('payment reveals only the address of the care, and only to the other party', async () => {
  const { caregiver, owner, stranger, bookings, payBooking, findExposedSecrets } =
    await createUnpaidScenario();

  await payBooking(bookings.stay);
  expect(await findExposedSecrets(owner, CAREGIVER_SECRETS)).toEqual([
    'caregiver.street',
    'caregiver.lat',
    'caregiver.lng',
  ]);
  expect(await findExposedSecrets(caregiver, OWNER_SECRETS)).toEqual([]);

  await payBooking(bookings.walk);
  expect(await findExposedSecrets(caregiver, OWNER_SECRETS)).toEqual([
    'owner.street',
    'owner.lat',
    'owner.lng',
  ]);
  expect(await findExposedSecrets(stranger, [...CAREGIVER_SECRETS, ...OWNER_SECRETS])).toEqual([]);
});
