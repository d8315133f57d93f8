import { createBooking } from '../../dev/factories/bookings';
import { createCaregiver } from '../../dev/factories/caregivers';
import { createOwner } from '../../dev/factories/users';
import { readDocument } from '../../functions/src/core/firestore';
import { expect, test } from './support/fixtures';

test("the dog trigger copies an edit to the booking's care card", async ({ server }) => {
  const owner = await createOwner(server);
  const booking = await createBooking(server, { owner, caregiver: await createCaregiver(server) });
  const { db } = server.context;

  await db.doc(`dogs/${booking.dogIds[0]}`).update({ medication: 'Media tableta' });

  await expect
    .poll(() => readDocument(db, 'careCards', booking.id))
    .toMatchObject({ dogs: [{ medication: 'Media tableta' }] });
});

test("the block trigger adds the blocker to the blocked user's incoming blocks", async ({
  server,
}) => {
  const [blocker, blocked] = await Promise.all([createOwner(server), createOwner(server)]);
  const { db } = server.context;

  await db.doc(`blocks/${blocker.id}`).set({ blockedIds: [blocked.id] });

  await expect
    .poll(() => readDocument(db, 'incomingBlocks', blocked.id))
    .toEqual({ blockerIds: [blocker.id] });
});
