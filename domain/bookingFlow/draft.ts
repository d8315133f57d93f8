import type { PublicCaregiver } from '../contract/caregivers';
import type { Dog } from '../dog';
import { isStay, SERVICES, type Service } from '../schedule';
import type { Day } from '../time';
import { DEFAULT_SELECTIONS, type ScheduleSelection } from './selection';

/** What the owner has entered so far. Search, a caregiver's profile and the summary share it. */
export interface BookingDraft {
  selection: ScheduleSelection;
  dogIds: string[];
}

/** `ownerDogs` excludes archived dogs, so their ids drop out. An only dog is always selected. */
export function listSelectedDogs(ownerDogs: Dog[], dogIds: readonly string[]): Dog[] {
  return ownerDogs.length === 1 ? ownerDogs : ownerDogs.filter((dog) => dogIds.includes(dog.id));
}

/** Without a `caregiver`, every service is listed. */
export function listOfferedServices(caregiver?: PublicCaregiver): Service[] {
  return SERVICES.filter((service) => !caregiver || caregiver.rates[service] !== null);
}

export function isCaregiverDayOpen(
  caregiver: PublicCaregiver,
  service: Service,
  day: Day,
): boolean {
  return isStay(service)
    ? caregiver.openStayDays.includes(day)
    : !caregiver.closedDays.includes(day);
}

export function selectService(selection: ScheduleSelection, service: Service): ScheduleSelection {
  return service === selection.service ? selection : DEFAULT_SELECTIONS[service];
}

/** Switches to the first service that `caregiver` offers, unless they offer the selected one. */
export function selectOfferedService(
  selection: ScheduleSelection,
  caregiver?: PublicCaregiver,
): ScheduleSelection {
  const services = listOfferedServices(caregiver);
  if (services.includes(selection.service)) return selection;
  return selectService(selection, services[0] ?? selection.service);
}
