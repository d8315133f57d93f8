import type { AuditAction } from '../../domain/audit';
import type { BookingStatus } from '../../domain/booking';
import type { IncidentKind } from '../../domain/incident';
import type { Cents } from '../../domain/money';
import type { Party } from '../../domain/party';
import type { PaymentStatus, Refund } from '../../domain/payment';
import { formatMoney } from './format';

/** `Casos · 3`, or `Casos · 20+` if `count` is above `maxCount`. An unknown count is left out. */
export function formatLabelWithCount(label: string, count: number | undefined, maxCount: number) {
  if (count === undefined) return label;
  return `${label} · ${count > maxCount ? `${maxCount}+` : count}`;
}

export const adminText = {
  sectionsLabel: 'Sección',
  sections: {
    incidents: 'Casos',
    verifications: 'Verificación',
    bookings: 'Reservas',
    caregivers: 'Cuidadores',
    audit: 'Bitácora',
  },
  previousPage: 'Página anterior',
  nextPage: 'Página siguiente',
  pageNumber: (pageNumber: number) => `Página ${pageNumber}`,
};

export const contactText = {
  title: 'Contacto',
  roles: { owner: 'Quien reserva', caregiver: 'Quien cuida' } satisfies Record<Party, string>,
  deletedAccount: 'Esta persona eliminó su cuenta.',
  whatsApp: 'WhatsApp',
  writeTo: (name: string) => `WhatsApp de ${name}`,
  greeting: 'Hola, te escribimos del soporte de Apapacho.',
  openCaregiver: 'Ver ficha',
};

export const incidentText = {
  title: 'Caso',
  filterLabel: 'Estado de los casos',
  filters: { open: 'Por atender', closed: 'Cerrados' },
  statuses: { open: 'Abierto', closed: 'Cerrado' },
  empty: {
    open: { title: 'Nada por atender', text: 'Aquí llegan los reportes y los avisos automáticos.' },
    closed: { title: 'Sin casos cerrados', text: 'Aquí quedan los casos con su resolución.' },
  },
  kinds: {
    cage: 'Reporte de jaula',
    careElsewhere: 'Cuidado en otro lugar',
    noShow: 'No se presentó',
    other: 'Otro problema',
    notStarted: 'Servicio sin iniciar',
    earlyEnd: 'Terminó antes de tiempo',
    refundOwed: 'Reembolso pendiente',
    chatReport: 'Reporte de chat',
  } satisfies Record<IncidentKind, string>,
  guidance: {
    cage: 'Habla con ambas personas y revisa las fotos. Si hubo jaula, suspende el perfil.',
    careElsewhere: 'Compara el mapa del servicio con la casa revisada y habla con ambas personas.',
    noShow: 'Si el servicio no se dio, cancela la reserva con reembolso completo.',
    other: 'Habla con ambas personas y decide si corresponde un reembolso.',
    notStarted:
      'Habla con quien cuida. Si ya no va a iniciar, cancela la reserva antes de cerrar el caso.',
    earlyEnd: 'Duró menos de la mitad de lo reservado. Decide si corresponde un reembolso.',
    refundOwed: 'El banco aún no lo confirma. Lo reintentamos y el caso se cierra solo.',
    chatReport: 'Lee los mensajes y habla con quien reportó.',
  } satisfies Record<IncidentKind, string>,
  guidanceTitle: 'Qué hacer',
  reportedBy: (role: string) => `Lo reportó ${role.toLowerCase()}`,
  automatic: 'Aviso automático',
  closedAt: (dateTime: string) => `Cerrado el ${dateTime}`,
  booking: (reference: string) => `Reserva ${reference}`,
  bookingHint: 'Historial, pagos y reembolsos',
  close: 'Cerrar caso',
  closeMessage: 'Escribe qué pasó y qué decidiste. Cerrar el caso no mueve dinero.',
  resolution: 'Resolución',
  confirmClose: 'Guardar y cerrar',
  closed: 'Cerraste el caso.',
};

export const bookingDirectoryText = {
  searchLabel: 'Buscar una reserva',
  searchHint: 'Pega el folio, el ID o el mensaje de WhatsApp completo.',
  noReference: 'Aún no vemos un folio. Son las letras AP y 8 caracteres, como AP-3F9A2C1B.',
  notFoundTitle: 'No encontramos esa reserva',
  notFoundText: 'Pide que te escriban desde el botón de soporte de su reserva.',
  clearSearch: 'Borrar búsqueda',
  filterLabel: 'Estado de las reservas',
  statuses: {
    requested: 'Solicitadas',
    accepted: 'Por pagar',
    paid: 'Confirmadas',
    active: 'En curso',
    completed: 'Completadas',
    cancelled: 'Canceladas',
    declined: 'Rechazadas',
    expired: 'Vencidas',
  } satisfies Record<BookingStatus, string>,
  emptyTitle: 'Sin reservas en este estado',
  emptyText: 'Elige otro estado o busca una por su folio.',
};

export const adminBookingText = {
  title: 'Reserva',
  area: 'Zona',
  openReport: 'Reporte del servicio',
  openReportHint: 'Mapa, fotos y notas',
  incidents: 'Casos',
  timeline: 'Historial',
  price: 'Precio',
  payments: 'Pagos',
  noPayments: 'Aún no hay intentos de pago.',
  paymentStatuses: {
    pending: 'Cobro por confirmar',
    captured: 'Cobro',
    refunded: 'Cobro reembolsado',
    failed: 'Intento fallido, sin cargo',
  } satisfies Record<PaymentStatus, string>,
  refundCauses: {
    cancellation: 'Reembolso por cancelación',
    lateCapture: 'Reembolso por pago tardío',
    operator: 'Reembolso de soporte',
  } satisfies Record<Refund['cause'], string>,
  refundOwed: 'El banco aún no lo confirma',
  balance: 'Queda cobrado',
};

export const adminRefundText = {
  refund: {
    title: 'Reembolsar',
    message: 'El dinero vuelve al método de pago. No se puede deshacer.',
    confirm: (cents: Cents | null) =>
      cents ? `Reembolsar ${formatMoney(cents)}` : 'Confirmar reembolso',
    done: (cents: Cents) => `Registraste un reembolso de ${formatMoney(cents)}.`,
  },
  cancellation: {
    title: 'Cancelar reserva',
    message: 'Ambas personas verán el motivo. No se puede deshacer.',
    confirm(cents: Cents | null) {
      if (cents === 0) return 'Cancelar sin reembolso';
      return cents ? `Cancelar y reembolsar ${formatMoney(cents)}` : 'Confirmar cancelación';
    },
    done: 'Cancelaste la reserva.',
  },
  presetsLabel: 'Cuánto reembolsar',
  presets: { all: 'Todo', half: 'La mitad', none: 'Nada' },
  amount: 'Monto del reembolso (MXN)',
  maxAmount: (amount: string) => `Puedes reembolsar hasta ${amount}.`,
  amountTooLow: 'El monto debe ser mayor que cero.',
  reason: 'Motivo',
};

export const auditText = {
  title: 'Bitácora',
  emptyTitle: 'Sin decisiones aún',
  emptyText: 'Aquí queda cada decisión del equipo, con su motivo.',
  script: 'Sistema',
  actions: {
    approveVerification: 'Verificación aprobada',
    rejectVerification: 'Verificación rechazada',
    suspendCaregiver: 'Perfil suspendido',
    reinstateCaregiver: 'Perfil reactivado',
    cancelBooking: 'Reserva cancelada',
    refundBooking: 'Reembolso autorizado',
    closeIncident: 'Caso cerrado',
    grantOperator: 'Acceso a Admin otorgado',
    revokeOperator: 'Acceso a Admin retirado',
  } satisfies Record<AuditAction, string>,
  refund: (amount: string) => `Reembolso de ${amount}`,
};
