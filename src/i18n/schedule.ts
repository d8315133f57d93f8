import { countUnits, WALK_BLOCK_MS, type Schedule, type Service } from '../../domain/schedule';
import { countDaysBetween, toDay, toTimeOfDay, type Instant } from '../../domain/time';
import { formatCount, formatDateTime, formatDay, formatDuration } from './format';

/** `vie 15 ene – lun 18 ene` for boarding, otherwise `vie 15 ene, 09:00 – 13:00`. */
export function formatSchedule({ service, startAt, endAt }: Schedule): string {
  return service === 'boarding'
    ? `${formatDay(toDay(startAt))} – ${formatDay(toDay(endAt))}`
    : `${formatDateTime(startAt)} – ${toTimeOfDay(endAt)}`;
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

/** `las 18:30`, `la 01:00 de mañana`, `las 18:30 del vie 15 ene` */
export function formatDeadline(deadline: Instant, now: Instant): string {
  const time = toTimeOfDay(deadline);
  const timeText = `${time.startsWith('01') ? 'la' : 'las'} ${time}`;
  const daysAhead = countDaysBetween(toDay(now), toDay(deadline));
  if (daysAhead === 0) return timeText;
  return daysAhead === 1
    ? `${timeText} de mañana`
    : `${timeText} del ${formatDay(toDay(deadline))}`;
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
