import { randomUUID } from 'node:crypto';

import { DEV_MEDIA_URL_PREFIX } from '../../../dev/environment';
import { ADDRESSES } from '../../../dev/factories/addresses';
import { buildSchedule } from '../../../dev/factories/bookings';
import { DEFAULT_SERVICES } from '../../../dev/factories/caregivers';
import { WALLET_TOKENS } from '../../../dev/walletTokens';
import { REPORT_REASONS } from '../../../domain/chat/report';
import { buildMediaPath } from '../../../domain/media';
import { NO_FILTERS } from '../../../domain/search/filters';
import { DAY_MS, toDay } from '../../../domain/time';

const OWNER = ['owner'];
const CAREGIVER = ['caregiver'];
const OPERATOR = ['operator'];
const PARTIES = ['owner', 'caregiver'];
// The stranger has both roles, and the operator is also an owner.
const ANY_OWNER = ['owner', 'operator', 'stranger'];
const ANY_CAREGIVER = ['caregiver', 'stranger'];
const ANY_USER = ['owner', 'caregiver', 'operator', 'stranger'];
const ANYONE = [...ANY_USER, 'tokenWithoutAccount', 'signedOut'];

const HOME_FACTS = {
  type: 'house',
  outdoorSpace: 'patio',
  hasChildren: false,
  otherPets: '',
  sleepingArea: 'bedroom',
  maxHoursAlone: 1,
};

/** Returns, by action, who is admitted and a well-formed input for the caller `callerId`. */
export function buildActionTable({ caregiver, booking, threadId, incidentId }, callerId) {
  const buildUrl = (directory) =>
    DEV_MEDIA_URL_PREFIX + buildMediaPath({ userId: callerId, directory, fileId: randomUUID() });

  const { id: bookingId, createdAt: now, dogIds } = booking;
  const caregiverId = caregiver.id;
  const reason = 'Motivo';
  const location = ADDRESSES.narvarte;
  const profile = { name: 'Mariana Ortega', phone: '5512345678', photoUrl: null, home: location };
  const schedule = buildSchedule('boarding', now + 7 * DAY_MS, 2);
  const quote = { ...schedule, caregiverId, dogIds };
  const care = { schedule, dogSizes: ['small'], location };
  const point = { ...location, accuracyM: 5, recordedAt: now };

  return {
    'accounts.getCapabilities': [ANYONE, {}],
    'accounts.requestCode': [ANYONE, { address: 'new@example.com' }],
    'accounts.verifyCode': [ANYONE, { address: 'new@example.com', code: '123456' }],
    'accounts.createProfile': [ANY_USER, { ...profile, roles: ['owner'] }],
    'accounts.updateProfile': [ANY_USER, profile],
    'accounts.addRole': [ANY_USER, { role: callerId === caregiverId ? 'caregiver' : 'owner' }],
    'accounts.listDeletionBlockers': [ANY_USER, {}],
    'places.geocodeAddress': [ANY_USER, { text: 'Narvarte' }],
    'places.locatePoint': [ANY_USER, location],
    'caregivers.saveBio': [ANY_CAREGIVER, { bio: 'Hola' }],
    'caregivers.saveIdentity': [
      ANY_CAREGIVER,
      { idPhotoUrl: buildUrl('private'), selfieUrl: buildUrl('private') },
    ],
    'caregivers.saveHome': [
      ANY_CAREGIVER,
      { facts: HOME_FACTS, photoUrls: ['photos', 'photos', 'photos'].map(buildUrl) },
    ],
    'caregivers.withdrawHome': [ANY_CAREGIVER, {}],
    'caregivers.signPledge': [ANY_CAREGIVER, {}],
    'caregivers.submitVerification': [ANY_CAREGIVER, {}],
    'caregivers.saveServices': [ANY_CAREGIVER, DEFAULT_SERVICES],
    'caregivers.markDays': [ANY_CAREGIVER, { days: [toDay(now)], available: true }],
    'caregivers.getPublicProfile': [ANY_USER, { caregiverId }],
    'caregivers.listReviews': [ANY_USER, { caregiverId, cursor: { instant: now, id: bookingId } }],
    'search.findCaregivers': [
      ANY_OWNER,
      { ...care, radiusKm: 5, filters: NO_FILTERS, sort: 'distance', cursor: null, pageSize: 20 },
    ],
    'search.listNearby': [ANY_OWNER, { location }],
    'search.listByIds': [ANY_OWNER, { location, caregiverIds: [caregiverId] }],
    'search.compareCaregivers': [ANY_OWNER, { ...care, caregiverIds: [caregiverId, randomUUID()] }],
    'bookings.getQuote': [OWNER, quote],
    'bookings.request': [OWNER, { ...quote, bookingId: randomUUID(), expectedTotalCents: 880_00 }],
    'bookings.accept': [CAREGIVER, { bookingId }],
    'bookings.decline': [CAREGIVER, { bookingId, reason }],
    'bookings.pay': [OWNER, { bookingId, walletToken: WALLET_TOKENS.approve }],
    'bookings.start': [CAREGIVER, { bookingId }],
    'bookings.getRefundQuote': [PARTIES, { bookingId }],
    'bookings.cancel': [PARTIES, { bookingId, expectedRefundCents: 0, reason }],
    'bookings.reportProblem': [OWNER, { bookingId, kind: 'cage', description: reason }],
    'bookings.getMonthEarnings': [ANY_CAREGIVER, {}],
    'chat.prepareMessage': [PARTIES, { threadId, messageId: randomUUID() }],
    'chat.markRead': [PARTIES, { threadId, lastSentAt: now }],
    'chat.reportThread': [PARTIES, { threadId, reason: REPORT_REASONS[0], comment: reason }],
    'tracking.addPoints': [CAREGIVER, { bookingId, mode: 'background', points: [point] }],
    'tracking.addPhoto': [
      CAREGIVER,
      {
        bookingId,
        photoId: randomUUID(),
        url: buildUrl('photos'),
        width: 4,
        height: 3,
        takenAt: now,
      },
    ],
    'tracking.addNote': [
      CAREGIVER,
      { bookingId, noteId: randomUUID(), kind: 'water', notedAt: now },
    ],
    'tracking.removeNote': [CAREGIVER, { bookingId, noteId: randomUUID() }],
    'bookings.end': [CAREGIVER, { bookingId, endedAt: now }],
    'bookings.submitReview': [PARTIES, { bookingId, stars: 5, comment: reason }],
    'admin.countBookings': [OPERATOR, {}],
    'admin.findCaregivers': [OPERATOR, { query: 'Mariana' }],
    'admin.approveVerification': [OPERATOR, { caregiverId, submittedAt: now }],
    'admin.rejectVerification': [OPERATOR, { caregiverId, submittedAt: now, reason }],
    'admin.suspendCaregiver': [OPERATOR, { caregiverId, reason }],
    'admin.reinstateCaregiver': [OPERATOR, { caregiverId, reason }],
    'admin.cancelBooking': [OPERATOR, { bookingId, reason, refundCents: 100 }],
    'admin.refundBooking': [
      OPERATOR,
      { bookingId, refundId: randomUUID(), amountCents: 100, reason },
    ],
    'admin.closeIncident': [OPERATOR, { incidentId, resolution: reason }],
    // Last, because it removes the callers.
    'accounts.deleteAccount': [ANY_USER, {}],
  };
}
