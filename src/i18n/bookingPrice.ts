import { FEE_PERCENT } from '../../domain/price';

export const priceText = {
  title: 'Precio',
  earnings: 'Para ti',
  subtotal: 'Subtotal',
  fee: `Cuota de servicio (${FEE_PERCENT}%)`,
  total: 'Total',
};

export const refundPolicyText = {
  title: 'Si cancelas',
  full: 'Reembolso completo',
  fullBefore: (deadline: string) => `Antes del ${deadline}`,
  half: (amount: string) => `Reembolso del 50% (${amount})`,
  halfUntil: (deadline: string) => `Hasta el ${deadline}`,
  none: 'Sin reembolso',
  noneAfter: (deadline: string) => `Después del ${deadline}`,
  byCaregiver: (name: string) => `Si ${name} cancela, te devolvemos todo.`,
  notRefundableTitle: 'Esta reserva no es reembolsable',
  notRefundable: 'Empieza en menos de 24 horas: si la cancelas ya pagada, no hay reembolso.',
};

export const paymentText = {
  title: 'Pago',
  waitingTitle: 'Solicitud enviada',
  acceptedTitle: (name: string) => `${name} aceptó tu solicitud`,
  closedTitle: 'Esta solicitud ya no se puede pagar',
  pay: (amount: string) => `Pagar ${amount}`,
  retry: 'Reintentar pago',
  awaitingAcceptance: (name: string) => `Podrás pagar cuando ${name} acepte.`,
  needsConnection: 'Necesitas conexión a internet para pagar.',
  inAppOnly: 'Paga solo en Apapacho: nunca en efectivo ni por transferencia.',
  walletDescription: (service: string, name: string) => `${service} con ${name}`,
  paid: 'Pago recibido. Tu reserva está confirmada.',
};

export const receiptText = {
  title: 'Recibo',
  charge: 'Pago',
  refund: 'Reembolso',
  refundOwed: 'Reembolso en proceso',
  reference: (providerRef: string) => `Referencia ${providerRef}`,
  loadFailed: 'No pudimos cargar la referencia del pago. Aparecerá al recuperar la conexión.',
};
