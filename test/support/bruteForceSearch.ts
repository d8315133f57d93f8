/** The reference for search. It reads source documents, and shares no matching code with it. */
import { calculateDistanceM } from '../../domain/geo';
import { DAY_MS, HOUR_MS, MINUTE_MS, toDay } from '../../domain/time';

const STEP_MS = 30 * MINUTE_MS;
const UNIT_DURATIONS_MS = { boarding: DAY_MS, daycare: HOUR_MS, walk: STEP_MS };
const OFFER_FIELDS = { boarding: 'offersBoarding', daycare: 'offersDaycare', walk: 'offersWalks' };

function canTakeBooking({ profile, availability }, { schedule, dogSizes, location }) {
  const isWalk = schedule.service === 'walk';
  if (profile.verification !== 'approved' || profile.suspended) return false;
  if (!profile[OFFER_FIELDS[schedule.service]] || dogSizes.length > profile.maxDogs) return false;
  if (isWalk ? !profile.walkAreas.includes(location.borough) : !profile.home) return false;

  for (let instant = schedule.startAt; instant <= schedule.endAt; instant += STEP_MS) {
    const mark = availability.days[toDay(instant)];
    if (isWalk ? mark === false : mark !== true) return false;
  }

  const holds = Object.values(availability.holds).filter(
    (hold) => (hold.service === 'walk') === isWalk,
  );
  for (let instant = schedule.startAt; instant < schedule.endAt; instant += STEP_MS) {
    const dogCount = holds
      .filter((hold) => hold.startAt <= instant && instant < hold.endAt)
      .reduce((total, hold) => total + hold.dogCount, 0);
    if (isWalk ? dogCount > 0 : dogCount + dogSizes.length > profile.homeCapacity) return false;
  }
  return true;
}

function buildRow({ profile, rates }, { schedule, dogSizes, location }) {
  const units = (schedule.endAt - schedule.startAt) / UNIT_DURATIONS_MS[schedule.service];
  const subtotalCents = dogSizes.reduce(
    (total, size) => total + rates[schedule.service][size] * units,
    0,
  );
  const exactDistanceM = calculateDistanceM(location, profile.pin);
  return {
    profile,
    exactDistanceM,
    distanceM: Math.max(100, Math.round(exactDistanceM / 100) * 100),
    rating: Math.round(profile.ratingAvg * 10) / 10,
    totalCents: subtotalCents + Math.round(subtotalCents / 10),
  };
}

function meetsCriteria(
  { profile, exactDistanceM, rating, totalCents },
  { schedule, filters, radiusKm },
) {
  const isWalk = schedule.service === 'walk';
  return (
    exactDistanceM <= radiusKm * 1000 &&
    (!filters.noDogsAtHome || profile.dogsAtHome === 0) &&
    (!filters.outdoorSpace || isWalk || profile.home.facts.outdoorSpace !== 'none') &&
    (!filters.noChildren || isWalk || !profile.home.facts.hasChildren) &&
    (!filters.givesMedication || profile.givesMedication) &&
    totalCents <= (filters.maxTotalCents ?? Infinity) &&
    rating >= (filters.minRating ?? 0)
  );
}

export function searchByBruteForce(city, search) {
  const rows = city
    .filter((caregiver) => canTakeBooking(caregiver, search))
    .map((caregiver) => buildRow(caregiver, search))
    .filter((row) => meetsCriteria(row, search));

  // Stable sorts, from the least significant key to the most.
  const sortByRating = () =>
    rows
      .sort((first, second) => second.profile.ratingCount - first.profile.ratingCount)
      .sort((first, second) => second.rating - first.rating);
  rows.sort((first, second) => (first.profile.userId < second.profile.userId ? -1 : 1));
  sortByRating();
  rows.sort((first, second) => first.distanceM - second.distanceM);
  if (search.sort === 'rating') sortByRating();
  if (search.sort === 'price') rows.sort((first, second) => first.totalCents - second.totalCents);

  return rows.map(({ profile, distanceM, totalCents }) => ({
    caregiver: { caregiverId: profile.userId },
    distanceM,
    totalCents,
  }));
}

/** Follows `nextCursor` to the last page, and returns all the results. */
export async function readAllPages(readPage) {
  const results = [];
  let cursor = null;
  do {
    const page = await readPage(cursor);
    results.push(...page.results);
    cursor = page.nextCursor;
  } while (cursor);
  return results;
}
