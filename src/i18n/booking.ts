import type { NextAction } from '../../domain/bookingFlow/nextAction';
import { formatCount } from './format';

export const bookingText = {
  title: 'Reserva',
  open: 'Ver reserva',
  openList: 'Ver mis reservas',
  notFoundTitle: 'No encontramos esta reserva',
  notFoundText: 'Puede que el enlace esté incompleto o que la reserva sea de otra cuenta.',
  details: 'Detalles',
  service: 'Servicio',
  dogs: (dogCount: number) => (dogCount === 1 ? 'Perro' : 'Perros'),
  timeline: 'Historial',
  sendMessage: 'Enviar mensaje',
  openProfile: (name: string) => `Ver el perfil de ${name}`,
  serviceReport: 'Reporte del servicio',
  serviceReportHint: 'Duración, fotos y notas',
  actions: {
    pay: 'Ir a pagar',
    openService: 'Ir al servicio',
    followService: 'Seguir en vivo',
    reportNoShow: 'No se presentó',
    review: 'Dejar reseña',
    searchAgain: 'Buscar a alguien más',
    bookAgain: 'Reservar de nuevo',
  } satisfies Record<Exclude<NextAction, 'respond'>, string>,
};

/** What a status means for each party, and what happens next. `name` is the other party's. */
export const guidanceText = {
  owner: {
    requested: (name: string, deadline: string) =>
      `${name} tiene hasta ${deadline} para responder. No se te ha cobrado nada.`,
    accepted: (name: string, deadline: string) =>
      `${name} te aparta el lugar hasta ${deadline}. Paga para confirmar tu reserva.`,
    paid: (name: string) =>
      `Todo listo. Acuerda con ${name} la comida, los medicamentos y la rutina.`,
    notStarted: (name: string) =>
      `${name} no ha iniciado el servicio. Escríbele o avísanos si no se presentó.`,
  },
  caregiver: {
    requested: (name: string) =>
      `${name} espera tu respuesta. Antes de aceptar, revisa la ficha de cuidado.`,
    accepted: (name: string, deadline: string) =>
      `${name} tiene hasta ${deadline} para pagar. Mientras tanto, el lugar queda apartado.`,
    paid: (name: string, startTime: string) =>
      `${name} ya pagó. Puedes iniciar el servicio desde ${startTime}.`,
    notStarted: (name: string) =>
      `Ya pasó la hora de inicio y el servicio no se ha iniciado. Si hubo un problema, avisa a ${name} y a soporte.`,
  },
  active: 'El servicio ya empezó.',
  completed: 'El servicio terminó.',
  declined: 'La solicitud fue rechazada.',
  cancelled: 'La reserva se canceló.',
  unanswered: 'La solicitud venció sin respuesta.',
  unpaid: 'El plazo para pagar venció.',
  noCharge: 'No se hizo ningún cargo.',
  noCost: 'No tuvo ningún costo.',
  pendingCharge: 'Si el último intento de pago se cobra, se devuelve completo.',
  refunded: (amount: string) => `El reembolso es de ${amount}.`,
  notRefunded: 'No hubo reembolso.',
};

export const bookingListText = {
  tabsLabel: 'Estado de las reservas',
  tabs: { upcoming: 'Próximas', active: 'En curso', past: 'Pasadas' },
  emptyTitles: {
    upcoming: 'No tienes reservas próximas',
    active: 'Ningún servicio en curso',
    past: 'Aún no tienes reservas pasadas',
  },
  emptyTexts: {
    owner: {
      upcoming: 'Encuentra a alguien de confianza para hospedaje, guardería o paseos.',
      active: 'Cuando empiece un servicio, aquí podrás seguirlo en vivo.',
      past: 'Aquí quedarán tus recibos, fotos y reseñas.',
    },
    caregiver: {
      upcoming: 'Mantén tu calendario al día para recibir solicitudes.',
      active: 'Los servicios que inicies aparecerán aquí.',
      past: 'Aquí quedarán los servicios que termines.',
    },
  },
  emptyActions: { owner: 'Buscar cuidado', caregiver: 'Ver mi calendario' },
  otherRole: {
    owner: (count: number) => `Ver ${formatCount(count, 'reserva')} de tus perros`,
    caregiver: (count: number) => `Ver ${formatCount(count, 'reserva')} de perros que cuidas`,
  },
};
