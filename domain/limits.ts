const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Product limits. `firestore.rules` repeats those that apply to client-written documents. */
export const LIMITS = {
  uploadBytes: 10 * BYTES_PER_MEGABYTE,
  pickedFileBytes: 40 * BYTES_PER_MEGABYTE,
  nameLength: 80,
  addressLength: 200,
  messageLength: 4000,
  noteLength: 2000,
  calendarDays: 730,
  minDaycareHours: 2,
  maxDaycareHours: 14,
  maxWalkBlocks: 6,
  dogsPerBooking: 10,
  homeCapacity: 30,
  dogsAtHome: 20,
  minRateCents: 10_00,
  maxRateCents: 20_000_00,
  minHomePhotos: 3,
  maxHomePhotos: 12,
  openRequestsPerOwner: 20,
  overlappingRequestsPerDog: 3,
  newThreadsPerDay: 30,
  unansweredMessages: 20,
} as const;
