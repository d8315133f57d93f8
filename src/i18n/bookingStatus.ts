import type { BookingStatus } from '../../domain/booking';
import type { ErrorCode } from '../../domain/errors';
import type { PublicIdentity } from '../../domain/party';

/** `Mariana O.` gives `Mariana`, which reads better inside a sentence. */
export function getFirstName({ displayName }: PublicIdentity): string {
  return displayName.replace(/ \S+\.$/, '');
}

export const statusText = {
  awaitingResponse: (name: string) => `Esperando a ${name}`,
  respondBefore: (deadline: string) => `Responde antes de ${deadline}`,
  awaitingPayment: (name: string) => `Esperando el pago de ${name}`,
  payBefore: (deadline: string) => `Paga antes de ${deadline}`,
  notStarted: 'Sin iniciar',
  paid: 'Confirmada',
  active: 'En curso',
  completed: 'Completada',
  cancelled: 'Cancelada',
  declined: 'Rechazada',
  expired: 'Vencida',
};

export const timelineText = {
  support: 'Soporte',
  quoteReason: (reason: string) => `Motivo: ${reason}`,
  automatic: {
    completed: 'El servicio se completó automáticamente',
    cancelled: 'La reserva se canceló automáticamente',
    unanswered: 'Venció automáticamente por falta de respuesta',
    unpaid: 'Venció automáticamente por falta de pago',
  },
  events: {
    requested: { self: 'Enviaste la solicitud', other: 'envió la solicitud' },
    accepted: { self: 'Aceptaste la solicitud', other: 'aceptó la solicitud' },
    paid: { self: 'Pagaste la reserva', other: 'pagó la reserva' },
    active: { self: 'Iniciaste el servicio', other: 'inició el servicio' },
    completed: { self: 'Terminaste el servicio', other: 'terminó el servicio' },
    cancelled: { self: 'Cancelaste la reserva', other: 'canceló la reserva' },
    declined: { self: 'Rechazaste la solicitud', other: 'rechazó la solicitud' },
  } satisfies Record<Exclude<BookingStatus, 'expired'>, { self: string; other: string }>,
};

export const responseText = {
  accept: 'Aceptar',
  accepted: (name: string) => `Aceptaste. Falta que ${name} pague.`,
  decline: 'Rechazar',
  declined: 'Rechazaste la solicitud.',
  declineTitle: '¿Por qué no puedes?',
  reason: 'Motivo',
  reasonHint: (name: string) => `${name} verá este motivo.`,
  commonReasons: [
    'No puedo en esas fechas',
    'No me queda el horario',
    'No puedo darle ese cuidado',
  ],
  confirmDecline: 'Rechazar solicitud',
};

/** For the caregiver. The general text of these errors addresses an owner. */
export const acceptanceErrorText: Partial<Record<ErrorCode, string>> = {
  serviceNotOffered: 'Tienes este servicio desactivado. Revísalo en tus servicios.',
  tooManyDogs: 'Son más perros de los que recibes por reserva. Cámbialo en tus servicios.',
  outsideWalkAreas: 'Este paseo queda fuera de tus zonas. Agrega la zona para poder aceptar.',
  datesUnavailable: 'Abre esas fechas en tu calendario para poder aceptar.',
  noCapacity: 'Ya no tienes lugar en ese horario.',
};
