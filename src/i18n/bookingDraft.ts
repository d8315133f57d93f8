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
