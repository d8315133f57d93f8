import { ADDRESSES } from '../../dev/factories/addresses';
import { buildSchedule } from '../../dev/factories/bookings';
import { NO_FILTERS } from '../../domain/search/filters';
import { STAY } from './bookings';

export const DAYCARE = buildSchedule('daycare', STAY.startAt, 4);
export const WALK = buildSchedule('walk', STAY.startAt, 1);

export function buildSearchInput(schedule) {
  return {
    schedule,
    dogSizes: ['small'],
    location: ADDRESSES.delValle,
    radiusKm: 15,
    filters: NO_FILTERS,
    sort: 'distance',
    cursor: null,
    pageSize: 20,
  };
}

/** Lists the services for which the owner's search finds the caregiver. */
export async function listSearchableServices({ owner, caregiver }) {
  const services = [];
  for (const schedule of [STAY, DAYCARE, WALK]) {
    const { results } = await owner.call('search.findCaregivers', buildSearchInput(schedule));
    if (results.some((result) => result.caregiver.caregiverId === caregiver.id)) {
      services.push(schedule.service);
    }
  }
  return services;
}
