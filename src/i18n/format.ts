import { format } from 'date-fns/format';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';

import { getBoroughName } from '../../domain/boroughs';
import type { Cents } from '../../domain/money';
import type { Area } from '../../domain/place';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  toDay,
  toTimeOfDay,
  type Day,
  type Instant,
} from '../../domain/time';

const PESOS_FORMAT = new Intl.NumberFormat('es-MX', { minimumFractionDigits: 2 });

/** `3 noches`, `1 noche` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** `Canela, Max y Toby` */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} y ${items.at(-1)}`;
}

/** `$3,135.00`, for price lines. */
export function formatMoney(cents: Cents): string {
  return `$${PESOS_FORMAT.format(cents / 100)}`;
}

/** `$3,135.00 MXN`, for totals. */
export function formatMoneyTotal(cents: Cents): string {
  return `${formatMoney(cents)} MXN`;
}

/** `$3,135`, for cards. Centavos show unless they are zero. */
export function formatMoneyShort(cents: Cents): string {
  return formatMoney(cents).replace(/\.00$/, '');
}

/** `vie 15 ene` by default. `pattern` is a date-fns pattern. */
export function formatDay(day: Day, pattern = 'EEE d MMM'): string {
  // Parsed and formatted in the device's zone, so the zone cancels out.
  return format(parseISO(day), pattern, { locale: es });
}

/** `vie 15 ene, 18:30`, in Mexico City time. */
export function formatDateTime(instant: Instant): string {
  return `${formatDay(toDay(instant))}, ${toTimeOfDay(instant)}`;
}

/** `45 min`, `2 h 5 min`, `3 días` */
export function formatDuration(durationMs: number): string {
  if (durationMs >= 2 * DAY_MS) return formatCount(Math.floor(durationMs / DAY_MS), 'día');

  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.max(0, Math.floor((durationMs % HOUR_MS) / MINUTE_MS));
  if (hours < 1) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** `hace 3 min` */
export function formatAge(ageMs: number): string {
  return ageMs < MINUTE_MS ? 'hace menos de 1 min' : `hace ${formatDuration(ageMs)}`;
}

/** `400 m` or `1.2 km`, to the nearest `stepM`. */
export function formatDistance(distanceM: number, stepM = 100): string {
  const roundedM = Math.round(distanceM / stepM) * stepM;
  return roundedM < 1000 ? `${roundedM} m` : `${Number((roundedM / 1000).toFixed(1))} km`;
}

/** `Narvarte Poniente, Benito Juárez` */
export function formatArea({ neighborhood, borough }: Area): string {
  return [neighborhood, getBoroughName(borough)].filter(Boolean).join(', ');
}
