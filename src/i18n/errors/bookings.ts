import type { BookingErrorCode } from '../../../domain/contract/bookings';
import type { ErrorMessages } from './types';

export const bookingErrors: ErrorMessages<BookingErrorCode> = {
  startTooSoon: 'Elige una hora con al menos 30 minutos de anticipación.',
  beyondCalendar: 'Solo puedes reservar hasta con dos años de anticipación.',
  boardingDurationInvalid: 'El hospedaje es de al menos una noche.',
  daycareDurationInvalid: 'La guardería es de 2 a 14 horas completas.',
  walkDurationInvalid: 'El paseo dura de 30 minutos a 3 horas, en bloques de 30 minutos.',
  serviceNotOffered: 'Este perfil no ofrece ese servicio por ahora.',
  tooManyDogs: 'Son más perros de los que este perfil recibe por reserva.',
  outsideWalkAreas: ({ boroughName }) =>
    `Los paseos salen de tu casa, y esta persona no da paseos en ${boroughName ?? 'tu zona'}.`,
  datesUnavailable: 'No todas esas fechas están disponibles en el calendario.',
  noCapacity: 'Ya no hay lugar en ese horario.',
  statusConflict: 'La reserva cambió de estado. Revísala de nuevo.',
  tooEarly: 'Aún es muy pronto para hacer esto.',
  deadlinePassed: 'El plazo ya venció.',
  selfBooking: 'No puedes reservar con tu propio perfil.',
  dogNotFound: 'Uno de esos perros ya no está en tu lista.',
  dogAlreadyBooked: ({ dogName }) =>
    `${dogName ?? 'Tu perro'} ya tiene una reserva pagada en ese horario.`,
  tooManyOpenRequests: 'Ya tienes 20 solicitudes abiertas. Cancela alguna para enviar otra.',
  tooManyOverlappingRequests: ({ dogName }) =>
    `${dogName ?? 'Tu perro'} ya tiene 3 solicitudes para esas fechas. Cancela alguna para enviar otra.`,
  caregiverSuspended: 'La cuenta de quien cuida está suspendida.',
  walkInProgress: 'Termina el paseo que tienes en curso antes de iniciar otro.',
  priceChanged: 'El precio cambió. Revisa el nuevo total.',
  paymentsUnavailable: 'Los pagos no están disponibles por ahora. No se hizo ningún cargo.',
  paymentDeclined: 'Tu pago fue rechazado. No se hizo ningún cargo.',
  paymentPending:
    'Aún no sabemos si tu pago pasó. Reintenta con confianza: nunca se cobra dos veces.',
  paymentReversed: 'La reserva ya no se podía pagar, así que te devolvemos el cargo completo.',
  refundChanged: 'El reembolso cambió. Revisa el nuevo monto.',
  refundExceedsCharge: 'El reembolso supera lo que queda del pago.',
  refundAlreadyGranted: 'Este reembolso ya se hizo por otro monto. Revisa los pagos de la reserva.',
  refundStillOwed: 'Este caso se cierra solo cuando el banco confirma el reembolso.',
  tooManyReports: 'Ya enviaste 10 reportes de esta reserva. Escríbenos por WhatsApp.',
  incidentAlreadyClosed: 'Este caso ya se había cerrado con otra resolución.',
  alreadyReviewed: 'Ya dejaste tu reseña de esta reserva.',
  feedbackWindowClosed: 'Ya pasaron más de 14 días desde que terminó el servicio.',
};
