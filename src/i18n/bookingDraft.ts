import { formatCount } from './format';

export const draftText = {
  title: '¿Qué necesitas?',
  service: 'Servicio',
  dogs: '¿Para quién?',
  addDog: 'Agregar perro',
  noDogs: 'Agrega a tu perro para ver el precio exacto y reservar.',
  dogRequired: 'Elige al menos un perro',
  tooManyDogs: (maxDogs: number) => `Elige máximo ${formatCount(maxDogs, 'perro')} por reserva`,
};

export const caregiverScreenText = {
  title: 'Perfil',
  request: 'Solicitar reserva',
  pickDates: 'Elige fechas y perros para ver el total',
  unavailableTitle: 'Este perfil no está disponible',
  unavailableText: 'Por ahora no recibe reservas. Busca a otra persona verificada.',
};

export const summaryText = {
  title: 'Resumen',
  edit: 'Cambiar servicio o fechas',
  applyChanges: 'Aplicar cambios',
  confirm: 'Confirmar solicitud',
  calculating: 'Calculando el precio…',
  needsConnection: 'Necesitas conexión a internet para reservar.',
  noChargeYet: 'No pagas nada hasta que acepten tu solicitud.',
  priceChanged: (total: string) =>
    `El precio cambió y ahora es de ${total}. Confirma de nuevo si estás de acuerdo.`,
  duplicate: 'Ya enviaste esta solicitud.',
  openDuplicate: 'Ver solicitud',
  talkFirst: {
    title: 'Platiquen antes de reservar',
    text: (dogNames: string, name: string) =>
      `Confirma con ${name} los medicamentos o la dieta de ${dogNames}.`,
    noMedication: 'Su perfil indica que no da medicamentos.',
  },
  recoveries: {
    edit: 'Cambiar solicitud',
    search: 'Buscar a alguien más',
    bookings: 'Ver mis reservas',
  },
};
