import type { Day } from '../../domain/time';
import { formatCount, formatDay } from './format';

export const availabilityText = {
  modeLabel: 'Cómo marcar',
  modes: { day: 'Por día', range: 'Por rango', weekdays: 'Por semana' },
  hints: {
    day: 'Toca un día para cambiarlo. Se guarda al momento.',
    range: 'Toca el primer día y luego el último.',
  },
  weekdaysLabel: 'Días de la semana',
  weekdays: ['Lun', 'Mar', 'Mié', 'Jue', 'Vie', 'Sáb', 'Dom'],
  monthsLabel: 'Desde hoy, durante',
  months: (count: number) => formatCount(count, 'mes', 'meses'),
  selection: (count: number) => formatCount(count, 'día elegido', 'días elegidos'),
  done: 'Listo',
  open: 'Abrir días',
  close: 'Cerrar días',
  opened: (count: number) => `Abriste ${formatCount(count, 'día')}.`,
  closed(count: number, bookedCount: number) {
    const exception =
      bookedCount > 0 ? ` No cerramos ${formatCount(bookedCount, 'día')} con reserva.` : '';
    return `Cerraste ${formatCount(count, 'día')}.${exception}`;
  },
  days: {
    open: 'Disponible',
    closed: 'Cerrado',
    walksOnly: 'Solo paseos',
    unmarked: 'Sin abrir',
    selected: 'Elegido',
    booked: 'Con reserva',
    bookedLegend: 'Con reserva (perros/cupo)',
  },
  freeCapacity(count: number) {
    if (count === 0) return 'Cupo lleno';
    return count === 1 ? 'Te queda 1 lugar' : `Te quedan ${count} lugares`;
  },
  bookedDayTitle: (day: Day) => `Reservas del ${formatDay(day)}`,
  bookedDayText: 'Este día no se puede cerrar mientras tenga reservas.',
  openForStays: 'Abrir también para recibir perros',
  runningOutTitle: 'Se acaban tus fechas',
  runningOutText: (lastDay: Day) =>
    `Después del ${formatDay(lastDay)} nadie podrá pedirte hospedaje ni guardería.`,
  openMoreDates: 'Abrir más fechas',
  staysNote: 'Solo te pueden pedir hospedaje o guardería en los días disponibles.',
  walksNote: 'Te pueden pedir paseos cualquier día que no cierres.',
};
