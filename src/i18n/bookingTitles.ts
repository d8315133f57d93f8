import type { Booking } from '../../domain/booking';
import { commonText } from './common';
import { formatList } from './format';

type BookedService = Pick<Booking, 'service' | 'dogs'>;

/** `Canela y Max` */
export function formatDogNames({ dogs }: BookedService): string {
  return formatList(dogs.map((dog) => dog.name));
}

/** `Hospedaje · Canela y Max` */
export function formatServiceAndDogs(booking: BookedService): string {
  return `${commonText.services[booking.service]} · ${formatDogNames(booking)}`;
}

/** `Hospedaje de Canela y Max` */
export function formatServiceTitle(booking: BookedService): string {
  return `${commonText.services[booking.service]} de ${formatDogNames(booking)}`;
}
