import type { Service } from '../../domain/schedule';
import { ADDRESSES } from '../factories/addresses';
import { buildSchedule, createBooking, STARTABLE_LEAD_TIME_MS } from '../factories/bookings';
import { createCaregiver } from '../factories/caregivers';
import { createOwner, type OwnerClient, type UserClient } from '../factories/users';
import type { LocalServer } from '../server/localServer';

interface ServiceOptions {
  owner?: OwnerClient;
  caregiver?: UserClient;
  status?: 'paid' | 'active';
  units?: number;
}

/** Creates an active or startable service. By default its owner lives beside Parque México. */
export async function createService(
  server: LocalServer,
  service: Service,
  options: ServiceOptions = {},
) {
  const { status = 'active', units = 2 } = options;
  const home = ADDRESSES.condesa;
  const owner = options.owner ?? (await createOwner(server, { home }));
  const caregiver =
    options.caregiver ??
    (await createCaregiver(server, { services: { walkAreas: [home.borough] } }));
  const schedule = buildSchedule(
    service,
    server.context.clock.now() + STARTABLE_LEAD_TIME_MS,
    units,
  );
  const booking = await createBooking(server, { owner, caregiver, schedule, status });
  return { owner, caregiver, booking, bookingId: booking.id };
}
