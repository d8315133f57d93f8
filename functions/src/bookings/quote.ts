import { dropExpiredHolds } from '../../../domain/availability';
import type { CareArea, Quote } from '../../../domain/booking';
import { getBoroughName, type BoroughId } from '../../../domain/boroughs';
import type { Caregiver } from '../../../domain/caregiver';
import type { ParsedInput } from '../../../domain/contract';
import type { Dog } from '../../../domain/dog';
import { AppError } from '../../../domain/errors';
import { toPublicPin } from '../../../domain/geo';
import { buildCareRequest, buildOffer, matchOffer } from '../../../domain/offer';
import type { Price } from '../../../domain/price';
import { findScheduleError, isStay, type Schedule } from '../../../domain/schedule';
import type { Instant } from '../../../domain/time';
import { getHomeAddress, type User } from '../../../domain/user';
import { readCaregiver } from '../caregivers/store';
import { isPairBlocked } from '../chat/blocks';
import { readDocument } from '../core/firestore';
import type { Handler } from '../core/handlers';

export function getWalkArea(owner: User): CareArea {
  const { borough, neighborhood } = owner;
  return { borough, neighborhood, pin: toPublicPin(getHomeAddress(owner)) };
}

export function buildWalkAreaError(borough: BoroughId): AppError {
  return new AppError('outsideWalkAreas', { boroughName: getBoroughName(borough) });
}

/** Refuses care that `caregiver` cannot take. Returns its price at the current rates. */
export function matchCaregiver(
  caregiver: Caregiver | null,
  care: Schedule & Pick<Quote, 'dogs' | 'area'>,
): Price {
  const offer = caregiver && buildOffer(caregiver);
  if (!offer) throw new AppError('caregiverUnavailable');

  const dogSizes = care.dogs.map((dog) => dog.size);
  const match = matchOffer(offer, buildCareRequest(care, dogSizes, care.area.borough));
  if (match.error === 'outsideWalkAreas') throw buildWalkAreaError(care.area.borough);
  if (match.error) throw new AppError(match.error);
  return match.price;
}

function isBookableDog(dog: Dog | null, owner: User): dog is Dog {
  return dog?.ownerId === owner.id && !dog.archived;
}

interface QuoteSources {
  owner: User;
  caregiver: Caregiver | null;
  isBlocked: boolean;
  dogs: (Dog | null)[];
}

export function buildQuote(
  { caregiverId, service, startAt, endAt }: ParsedInput<'bookings.getQuote'>,
  { owner, caregiver, isBlocked, dogs }: QuoteSources,
  now: Instant,
): Quote {
  if (caregiverId === owner.id) throw new AppError('selfBooking');
  const schedule = { service, startAt, endAt };
  const scheduleError = findScheduleError(schedule, now);
  if (scheduleError) throw new AppError(scheduleError);
  if (!caregiver || isBlocked) throw new AppError('caregiverUnavailable');
  if (!dogs.every((dog) => isBookableDog(dog, owner))) throw new AppError('dogNotFound');

  const { displayName, photoUrl, borough, neighborhood, pin } = caregiver.profile;
  const care = {
    ...schedule,
    dogs: dogs.map((dog) => ({
      id: dog.id,
      name: dog.name,
      size: dog.size,
      photoUrl: dog.photoUrl,
    })),
    area: isStay(service) ? { borough, neighborhood, pin } : getWalkArea(owner),
  };
  const price = matchCaregiver(caregiver, care);
  return { ...care, ...price, caregiverId, caregiver: { displayName, photoUrl } };
}

export const getQuote: Handler<'bookings.getQuote'> = async ({ db, clock }, input, owner) => {
  const { caregiverId, dogIds } = input;
  const [storedCaregiver, isBlocked, dogs] = await Promise.all([
    readCaregiver(db, caregiverId),
    isPairBlocked(db, { ownerId: owner.id, caregiverId }),
    Promise.all(dogIds.map((dogId) => readDocument(db, 'dogs', dogId))),
  ]);
  const now = clock.now();
  const caregiver = storedCaregiver && dropExpiredHolds(storedCaregiver, now);
  return buildQuote(input, { owner, caregiver, isBlocked, dogs }, now);
};
