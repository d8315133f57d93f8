import { ADDRESSES } from '../../../dev/factories/addresses';
import { buildSchedule } from '../../../dev/factories/bookings';
import { createCaregiver } from '../../../dev/factories/caregivers';
import { createOwner } from '../../../dev/factories/users';
import { NO_FILTERS } from '../../../domain/search/filters';
import { DAY_MS } from '../../../domain/time';
import { createTestServer, TEST_START_TIME } from '../../support/server';

/** Two nights, a week ahead. */
export const STAY = buildSchedule('boarding', TEST_START_TIME + 7 * DAY_MS, 2);
export const CARE_QUERY = { schedule: STAY, dogSizes: ['small'], location: ADDRESSES.narvarte };

export function searchCaregivers(owner, overrides = {}) {
  return owner.call('search.findCaregivers', {
    ...CARE_QUERY,
    radiusKm: 5,
    filters: NO_FILTERS,
    sort: 'distance',
    cursor: null,
    pageSize: 20,
    ...overrides,
  });
}

export async function findCaregiverIds(owner, overrides = {}) {
  const { results } = await searchCaregivers(owner, overrides);
  return results.map(({ caregiver }) => caregiver.caregiverId);
}

/** Creates an owner and a caregiver, on an instance that has already cached the index. */
export async function createWarmSearch(caregiverOptions = {}) {
  const server = createTestServer();
  const owner = await createOwner(server);
  const caregiver = await createCaregiver(server, caregiverOptions);
  const initialIds = await findCaregiverIds(owner);
  return { server, owner, caregiver, initialIds };
}
