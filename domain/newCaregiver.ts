import type { Caregiver } from './caregiver';
import { toPublicPin } from './geo';
import { EMPTY_RATING } from './review';
import { foldText } from './text';
import { getHomeAddress, toPublicIdentity, type User } from './user';
import type { Verification } from './verification';

/** Returns the fields that the public profile derives from the private user document. */
export function getPublicUserFields(user: User) {
  return {
    ...toPublicIdentity(user),
    borough: user.borough,
    neighborhood: user.neighborhood,
    pin: toPublicPin(getHomeAddress(user)),
  };
}

export function getNameFields(user: User): Pick<Verification, 'fullName' | 'searchName'> {
  return { fullName: user.name, searchName: foldText(user.name) };
}

export function buildNewCaregiver(user: User): Caregiver {
  return {
    profile: {
      ...getPublicUserFields(user),
      ...EMPTY_RATING,
      userId: user.id,
      bio: '',
      verification: 'none',
      verifiedAt: null,
      suspended: false,
      home: null,
      dogsAtHome: 0,
      maxDogs: 1,
      homeCapacity: 1,
      givesMedication: false,
      offersBoarding: false,
      offersDaycare: false,
      offersWalks: false,
      walkAreas: [user.borough],
      completedBookingCount: 0,
    },
    rates: { caregiverId: user.id, boarding: null, daycare: null, walk: null },
    availability: { caregiverId: user.id, days: {}, holds: {} },
  };
}

export function buildNewVerification(user: User): Verification {
  return {
    ...getNameFields(user),
    userId: user.id,
    status: 'none',
    submittedAt: null,
    rejectReason: null,
    idPhotoUrl: null,
    selfieUrl: null,
    homeFacts: null,
    homePhotoUrls: [],
    pledgedAt: null,
    previousHome: null,
  };
}
