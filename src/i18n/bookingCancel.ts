export const cancelText = {
  title: 'Cancelar reserva',
  paid: 'Pagaste',
  alreadyRefunded: 'Ya reembolsado',
  refund: 'Te devolvemos',
  policies: {
    100: 'Te corresponde el reembolso completo, con la cuota de servicio incluida.',
    50: 'Faltan entre 24 y 48 horas para el inicio, así que el reembolso es del 50%.',
    0: 'El plazo de reembolso terminó 24 horas antes del inicio.',
  },
  unpaid: 'Esta reserva no se ha pagado, así que cancelarla no cuesta nada.',
  ownerRefund: (name: string) => `Devolvemos a ${name}`,
  ownerPaid: (name: string) => `${name} pagó`,
  caregiverPolicy: 'Cuando cancela quien cuida, el reembolso siempre es completo.',
  noShowTitle: (name: string) => `¿${name} no se presentó?`,
  noShowText: 'Repórtalo en vez de cancelar: revisamos el caso y podemos devolverte tu pago.',
  noShowTooEarly: (time: string) =>
    `No canceles todavía: desde ${time} podrás reportarlo para que revisemos tu reembolso.`,
  refundChanged: (amount: string) =>
    `El reembolso cambió y ahora es de ${amount}. Confirma de nuevo si aún quieres cancelar.`,
  confirm: 'Confirmar cancelación',
  calculating: 'Falta calcular el reembolso',
  needsConnection: 'Necesitas conexión a internet para cancelar.',
  cancelled: 'Reserva cancelada',
  closedTitle: 'Esta reserva ya no se puede cancelar',
};
