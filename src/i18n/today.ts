import type { AgendaEvent } from '../../domain/agenda';
import type { Booking } from '../../domain/booking';
import { toDay, toTimeOfDay, type Day, type Instant } from '../../domain/time';
import { commonText } from './common';
import { formatDateTime, formatDay, formatDuration } from './format';
import { formatSchedule, formatUnits } from './schedule';

const EVENT_NAMES: Record<AgendaEvent['kind'], string> = {
  arrival: 'Llegada',
  departure: 'Salida',
  walk: 'Inicio del paseo',
};

export const todayText = {
  greeting: (firstName: string, today: Day) => `Hola, ${firstName} · ${formatDay(today)}`,
  figures: {
    earnings: (today: Day) => `Ganado en ${formatDay(today, 'MMM')}`,
    bookings: (count?: number) => (count === 1 ? 'Servicio' : 'Servicios'),
    rating: 'Estrellas',
  },
  requests: (count: number) => `Solicitudes (${count})`,
  timeLeft: (durationMs: number) => `Vence en ${formatDuration(durationMs)}`,
  service: ({ service, units }: Booking) =>
    `${commonText.services[service]} · ${formatUnits(service, units)}`,
  /** Unlike `formatSchedule`, includes the drop-off and pick-up times of boarding. */
  period: (booking: Booking) =>
    booking.service === 'boarding'
      ? `${formatDateTime(booking.startAt)} – ${formatDateTime(booking.endAt)}`
      : formatSchedule(booking),
  earnings: 'Tú ganas',
  openRequest: 'Detalles',
  messageOwner: (name: string) => `Escribir a ${name}`,
  walkArea: 'Zona del paseo',
  agenda: 'Agenda de hoy',
  event({ kind, occursAt }: AgendaEvent, now: Instant) {
    const time = toDay(occursAt) === toDay(now) ? toTimeOfDay(occursAt) : formatDateTime(occursAt);
    return `${time} · ${EVENT_NAMES[kind]}`;
  },
  inCare: 'A tu cuidado',
  until: (endAt: Instant) => `Hasta el ${formatDateTime(endAt)}`,
  upcoming: 'Lo que sigue',
  allBookings: 'Ver todas',
  reviews: 'Por calificar',
  emptyTitle: 'Sin reservas por ahora',
  emptyText: 'Aquí verás tus solicitudes, llegadas y salidas. Mantén tu calendario al día.',
  openCalendar: 'Ver mi calendario',
};
