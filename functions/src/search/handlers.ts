import type { searchActions } from '../../../domain/contract/search';
import { AppError } from '../../../domain/errors';
import type { Coordinates } from '../../../domain/geo';
import { findScheduleError } from '../../../domain/schedule';
import { excludeCards, type CardIndex } from '../../../domain/search/cardIndex';
import { listNearbyPreviews, listPreviews } from '../../../domain/search/preview';
import { searchCards, type CareQuery } from '../../../domain/search/search';
import { readBlockedUserIds } from '../chat/blocks';
import type { ServerContext } from '../core/context';
import type { Handlers } from '../core/handlers';
import { locatePoint } from '../places/locate';
import { readComparedCaregiver } from './comparison';
import { readCardIndex } from './indexReader';

function assertInServiceArea(location: Coordinates): void {
  if (!locatePoint(location)) throw new AppError('outsideServiceArea');
}

function assertValidQuery({ clock }: ServerContext, { schedule, location }: CareQuery): void {
  assertInServiceArea(location);
  const scheduleError = findScheduleError(schedule, clock.now());
  if (scheduleError) throw new AppError(scheduleError);
}

/** Returns the ids that `userId` can never book: their own, and those on either side of a block. */
async function readHiddenIds({ db }: ServerContext, userId: string): Promise<string[]> {
  return [userId, ...(await readBlockedUserIds(db, userId))];
}

async function readVisibleIndex(context: ServerContext, userId: string): Promise<CardIndex> {
  const [index, hiddenIds] = await Promise.all([
    readCardIndex(context),
    readHiddenIds(context, userId),
  ]);
  return excludeCards(index, hiddenIds);
}

export const searchHandlers: Handlers<typeof searchActions> = {
  async 'search.findCaregivers'(context, query, owner) {
    assertValidQuery(context, query);
    return searchCards(await readVisibleIndex(context, owner.id), query, context.clock.now());
  },

  async 'search.listNearby'(context, { location }, owner) {
    assertInServiceArea(location);
    return listNearbyPreviews(await readVisibleIndex(context, owner.id), location);
  },

  async 'search.listByIds'(context, { location, caregiverIds }, owner) {
    const index = await readVisibleIndex(context, owner.id);
    return listPreviews(index.listCardsById([...new Set(caregiverIds)]), location);
  },

  async 'search.compareCaregivers'(context, { caregiverIds, ...query }, owner) {
    assertValidQuery(context, query);
    const uniqueIds = [...new Set(caregiverIds)];
    const [hiddenIds, caregivers] = await Promise.all([
      readHiddenIds(context, owner.id),
      Promise.all(uniqueIds.map((id) => readComparedCaregiver(context, id, query))),
    ]);
    return caregivers
      .filter((caregiver) => caregiver !== null)
      .filter(({ profile }) => !hiddenIds.includes(profile.userId));
  },
};
