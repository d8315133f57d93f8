import { countUnits, WALK_BLOCK_MS, type Schedule, type Service } from '../../domain/schedule';
import { countDaysBetween, DAY_MS, toDay, toTimeOfDay, type Instant } from '../../domain/time';
import { formatCount, formatDay, formatDuration } from './format';

const MAX_DISTANCE_WITHOUT_YEAR_MS = 180 * DAY_MS;

/** `vie 15 ene`, or `vie 15 ene 2028` if `instant` is far from `now`. */
function formatDate(instant: Instant, now = instant): string {
  const day = toDay(instant);
  const isDistant = Math.abs(instant - now) > MAX_DISTANCE_WITHOUT_YEAR_MS;
  return isDistant ? formatDay(day, 'EEE d MMM yyyy') : formatDay(day);
}

/** `vie 15 ene, 09:00`. Given `now`, a distant date includes its year. */
export function formatScheduleTime(instant: Instant, now?: Instant): string {
  return `${formatDate(instant, now)}, ${toTimeOfDay(instant)}`;
}

/**
 * `vie 15 ene – lun 18 ene` for boarding, otherwise `vie 15 ene, 09:00 – 13:00`.
 * Given `now`, a distant date includes its year.
 */
export function formatSchedule({ service, startAt, endAt }: Schedule, now?: Instant): string {
  return service === 'boarding'
    ? `${formatDate(startAt, now)} – ${formatDate(endAt, now)}`
    : `${formatScheduleTime(startAt, now)} – ${toTimeOfDay(endAt)}`;
}

/** `3 noches`, `4 horas`, `1 h 30 min` */
export function formatUnits(service: Service, units: number): string {
  if (service === 'walk') return formatDuration(units * WALK_BLOCK_MS);
  return formatCount(units, service === 'boarding' ? 'noche' : 'hora');
}

/** `vie 15 ene – lun 18 ene · 3 noches` */
export function formatScheduleWithUnits(schedule: Schedule): string {
  return `${formatSchedule(schedule)} · ${formatUnits(schedule.service, countUnits(schedule))}`;
}

/** `las 18:30`, `mañana a la 01:00`, `las 18:30 del vie 15 ene` */
export function formatDeadline(deadline: Instant, now: Instant): string {
  const time = toTimeOfDay(deadline);
  const timeText = `${time.startsWith('01') ? 'la' : 'las'} ${time}`;
  const daysAhead = countDaysBetween(toDay(now), toDay(deadline));
  if (daysAhead === 0) return timeText;
  return daysAhead === 1 ? `mañana a ${timeText}` : `${timeText} del ${formatDay(toDay(deadline))}`;
}

export const scheduleText = {
  dropOff: 'Entrega',
  pickUp: 'Recogida',
  startTime: 'Hora de inicio',
  duration: 'Duración',
  when: 'Cuándo',
  timeZoneNote: 'Los horarios están en hora de la CDMX.',
  dayPart: 'Parte del día',
  /** Six hours each, from midnight. */
  dayParts: ['Madrugada', 'Mañana', 'Tarde', 'Noche'],
  prompts: {
    dropOffDay: 'Elige el día de entrega',
    pickUpDay: 'Elige el día de recogida',
    day: 'Elige el día',
    laterTime: 'Elige una hora con al menos 30 minutos de anticipación',
  },
  days: { closed: 'no disponible', selected: 'elegido', inRange: 'dentro de la estancia' },
};
