import type { Booking, BookingEvent } from '../../../domain/booking';
import { buildBookingPath } from '../../../domain/links';
import type { Cents } from '../../../domain/money';
import { getOtherParty, getPartyId, PARTIES, type Party } from '../../../domain/party';
import type { Service } from '../../../domain/schedule';
import { toTimeOfDay } from '../../../domain/time';
import { getPaymentDeadline } from '../../../domain/transitions';
import { notifyUser } from '../core/notifications';
import type { Notification } from '../ports/notifier';
import type { UnitOfWork } from './unitOfWork';

type Message = Omit<Notification, 'path'>;

const SERVICE_NAMES: Record<Service, string> = {
  boarding: 'el hospedaje',
  daycare: 'la guardería',
  walk: 'el paseo',
};

const LIST_FORMAT = new Intl.ListFormat('es-MX');
const PESOS_FORMAT = new Intl.NumberFormat('es-MX', { style: 'currency', currency: 'MXN' });

/** `el hospedaje de Canela y Max` */
function describeService({ service, dogs }: Booking): string {
  return `${SERVICE_NAMES[service]} de ${LIST_FORMAT.format(dogs.map((dog) => dog.name))}`;
}

function buildEventMessage(booking: Booking, { status, actor }: BookingEvent): Message {
  const service = describeService(booking);
  const name = actor === 'owner' || actor === 'caregiver' ? booking[actor].displayName : 'Apapacho';

  switch (status) {
    case 'requested':
      return { title: 'Nueva solicitud', body: `${name} te pide ${service}.` };
    case 'accepted': {
      const deadline = toTimeOfDay(getPaymentDeadline(booking));
      return {
        title: 'Solicitud aceptada',
        body: `${name} aceptó ${service}. Paga antes de las ${deadline} para confirmar.`,
      };
    }
    case 'paid':
      return { title: 'Reserva confirmada', body: `Recibimos el pago por ${service}.` };
    case 'active':
      return { title: 'Servicio en curso', body: `${name} inició ${service}. Síguelo en vivo.` };
    case 'completed':
      return { title: 'Servicio terminado', body: `Terminó ${service}. Cuéntanos cómo te fue.` };
    case 'cancelled':
      return { title: 'Reserva cancelada', body: `${name} canceló ${service}.` };
    case 'declined':
      return { title: 'Solicitud rechazada', body: `${name} no puede tomar ${service}.` };
    case 'expired':
      return { title: 'Solicitud vencida', body: `Venció el plazo para confirmar ${service}.` };
  }
}

function notifyParty(unit: UnitOfWork, booking: Booking, party: Party, message: Message): void {
  const notification = { ...message, path: buildBookingPath(booking.id) };
  unit.runAfterCommit(() => notifyUser(unit.context, getPartyId(booking, party), notification));
}

/** Skips the party who caused `event`, except for a payment, which the sweep may confirm later. */
export function notifyOfEvent(unit: UnitOfWork, booking: Booking, event: BookingEvent): void {
  const message = buildEventMessage(booking, event);
  const recipients = PARTIES.filter((party) => party !== event.actor || event.status === 'paid');
  for (const party of recipients) notifyParty(unit, booking, party, message);
}

export function notifyOfRefund(unit: UnitOfWork, booking: Booking, amountCents: Cents): void {
  const amount = PESOS_FORMAT.format(amountCents / 100);
  notifyParty(unit, booking, 'owner', {
    title: 'Reembolso en camino',
    body: `Te devolvemos ${amount} MXN por ${describeService(booking)}.`,
  });
}

export function notifyOfMissedStart(unit: UnitOfWork, booking: Booking): void {
  const body = `Aún no inicia ${describeService(booking)}. Ya avisamos a soporte.`;
  for (const party of PARTIES) {
    notifyParty(unit, booking, party, { title: 'Servicio sin iniciar', body });
  }
}

export function notifyOfReview(unit: UnitOfWork, booking: Booking, author: Party): void {
  notifyParty(unit, booking, getOtherParty(author), {
    title: 'Nueva reseña',
    body: `${booking[author].displayName} te calificó por ${describeService(booking)}.`,
  });
}
