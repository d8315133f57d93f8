import type { DogSize } from '../../domain/dog';
import { FEE_PERCENT } from '../../domain/price';
import type { Service } from '../../domain/schedule';
import { commonText } from './common';
import { formatCount } from './format';

export const servicesText = {
  intro: `Pon tu precio por perro, en pesos. Al dueño le sumamos la cuota de servicio del ${FEE_PERCENT}%.`,
  descriptions: {
    boarding: 'En tu casa, por noche',
    daycare: 'En tu casa, por hora',
    walk: 'En su colonia, por 30 min',
  } satisfies Record<Service, string>,
  needsHome: 'Se publica cuando aprobemos tu hogar.',
  sizeLabel: (size: DogSize) => `Perro ${commonText.dogSizes[size].toLowerCase()}`,
  rateLabel: (service: Service, size: DogSize) =>
    `${commonText.services[service]}, perro ${commonText.dogSizes[size].toLowerCase()}`,
  ratePlaceholder: (service: Service) => `$ ${commonText.serviceUnits[service]}`,
  ownerPays: 'El dueño paga',
  limitsTitle: 'Perros y cuidados',
  maxDogs: 'Perros por reserva',
  maxDogsHint: 'De un mismo dueño',
  homeCapacity: 'Cupo en tu casa',
  homeCapacityHint: 'Huéspedes a la vez',
  dogsAtHome: 'Perros en casa',
  dogsAtHomeHint: 'Los que viven contigo',
  givesMedication: 'Doy medicamentos',
  givesMedicationHint: 'Con las indicaciones del dueño',
};

export const walkAreasText = {
  title: 'Zonas de paseo',
  hint: 'Solo te piden paseos los dueños que viven ahí.',
  edit: 'Elegir zonas',
  search: 'Buscar alcaldía o municipio',
  alcaldias: 'Alcaldías',
  municipalities: 'Municipios',
  noMatches: 'No hay alcaldías ni municipios con ese nombre en nuestra zona de servicio.',
  done: (count: number) => `Listo (${formatCount(count, 'zona')})`,
};
