import { buildSchedule, createBooking, STARTABLE_LEAD_TIME_MS } from '../../dev/factories/bookings';
import { createCaregiver, getDefaultOperator } from '../../dev/factories/caregivers';
import { sendMessage } from '../../dev/factories/messages';
import { createOwner, createUser } from '../../dev/factories/users';
import { recordWalk } from '../../dev/walk/recordWalk';
import { REPORT_REASONS } from '../../domain/chat/report';
import { MINUTE_MS } from '../../domain/time';

/** Creates an active walk that leaves a document in every collection that the server writes. */
export async function populateMarketplace(server) {
  const owner = await createOwner(server);
  const caregiver = await createCaregiver(server);
  const operator = await getDefaultOperator(server);
  const stranger = await createUser(server, { roles: ['owner', 'caregiver'] });

  const schedule = buildSchedule('walk', server.clock.now() + STARTABLE_LEAD_TIME_MS, 2);
  const booking = await createBooking(server, { owner, caregiver, schedule, status: 'active' });
  server.clock.advanceTime(MINUTE_MS);
  await recordWalk(server, caregiver, booking.id);

  const { threadId } = await sendMessage(server, { owner, caregiver, body: 'Hola' });
  await sendMessage(server, { owner, caregiver, sender: 'caregiver', body: 'Buen día' });
  await owner.call('chat.reportThread', { threadId, reason: REPORT_REASONS[0], comment: '' });
  const [incident] = (await server.db.collection('incidents').get()).docs;

  return { owner, caregiver, operator, stranger, booking, threadId, incidentId: incident.id };
}
