import {
  getResidentId,
  POST_SERVICE_ACCESS_MS,
  type Booking,
  type CareCardDog,
} from '../../../domain/booking';
import type { Dog } from '../../../domain/dog';
import type { Address } from '../../../domain/place';
import type { Instant } from '../../../domain/time';
import { getHomeAddress } from '../../../domain/user';
import type { ServerContext } from '../core/context';
import { getCollection, getDocumentRef, readPages, sweepQuery } from '../core/firestore';
import {
  deleteDocument,
  loadDocument,
  loadRequiredDocument,
  runUnitOfWork,
  saveDocument,
  type UnitOfWork,
} from './unitOfWork';

/** `vet` and `emergencyContact` hold phone numbers, so they wait for payment like the address. */
function toCareCardDog({ ownerId, archived, ...dog }: Dog, isPaid: boolean): CareCardDog {
  return isPaid ? dog : { ...dog, vet: '', emergencyContact: '' };
}

async function loadCareAddress(unit: UnitOfWork, booking: Booking): Promise<Address> {
  return getHomeAddress(await loadRequiredDocument(unit, 'users', getResidentId(booking)));
}

async function saveCareCard(unit: UnitOfWork, booking: Booking): Promise<void> {
  const isPaid = booking.status === 'paid';
  const [dogs, address] = await Promise.all([
    Promise.all(booking.dogIds.map((dogId) => loadRequiredDocument(unit, 'dogs', dogId))),
    isPaid ? loadCareAddress(unit, booking) : null,
  ]);
  saveDocument(unit, 'careCards', booking.id, {
    bookingId: booking.id,
    participantIds: booking.participantIds,
    dogIds: booking.dogIds,
    dogs: dogs.map((dog) => toCareCardDog(dog, isPaid)),
    address,
    accessEndsAt: null,
  });
}

/** Brings the care card in line with the status that `booking` entered at `occurredAt`. */
export async function syncCareCard(
  unit: UnitOfWork,
  booking: Booking,
  occurredAt: Instant,
): Promise<void> {
  const ref = getDocumentRef(unit.context.db, 'careCards', booking.id);
  switch (booking.status) {
    case 'requested':
    case 'paid':
      return saveCareCard(unit, booking);
    case 'completed':
      return unit.deferWrite(() =>
        unit.transaction.update(ref, { accessEndsAt: occurredAt + POST_SERVICE_ACCESS_MS }),
      );
    case 'cancelled':
    case 'declined':
    case 'expired':
      return deleteDocument(unit, 'careCards', booking.id);
  }
}

function refreshCareCard(context: ServerContext, bookingId: string, dogId: string): Promise<void> {
  return runUnitOfWork(context, async (unit) => {
    const card = await loadDocument(unit, 'careCards', bookingId);
    const dog = await loadDocument(unit, 'dogs', dogId);
    if (!card || !dog) return;

    const currentDog = toCareCardDog(dog, card.address !== null);
    const dogs = card.dogs.map((cardDog) => (cardDog.id === dogId ? currentDog : cardDog));
    saveDocument(unit, 'careCards', bookingId, { ...card, dogs });
  });
}

/** Copies the stored dog, never an event's payload, so repeated or reordered events are safe. */
export async function refreshCareCards(context: ServerContext, dogId: string): Promise<void> {
  const cards = getCollection(context.db, 'careCards').where('dogIds', 'array-contains', dogId);
  for await (const page of readPages(cards)) {
    await Promise.all(page.map((card) => refreshCareCard(context, card.id, dogId)));
  }
}

export function deleteExpiredCareCards({ db, clock }: ServerContext): Promise<void> {
  const expiredCards = getCollection(db, 'careCards').where('accessEndsAt', '<=', clock.now());
  return sweepQuery(expiredCards, (_card, ref) => ref.delete());
}
