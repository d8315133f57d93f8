import type { HomeFacts } from '../../domain/caregiver';
import { FEE_PERCENT } from '../../domain/price';
import { toDay, type Instant } from '../../domain/time';
import { formatCount, formatDay } from './format';

/** `15 de enero de 2027` */
function formatLongDate(instant: Instant): string {
  return formatDay(toDay(instant), "d 'de' MMMM 'de' yyyy");
}

export const homeText = {
  labels: {
    type: 'Tipo de hogar',
    outdoorSpace: 'Espacio exterior',
    hasChildren: 'Niños en casa',
    otherPets: 'Otras mascotas',
    sleepingArea: 'Dónde duerme el perro',
    maxHoursAlone: 'Tiempo máximo a solas',
  } satisfies Record<keyof HomeFacts, string>,
  types: { house: 'Casa', apartment: 'Departamento' } satisfies Record<HomeFacts['type'], string>,
  outdoorSpaces: {
    none: 'Sin exterior',
    balcony: 'Balcón o terraza',
    patio: 'Patio',
    garden: 'Jardín',
  } satisfies Record<HomeFacts['outdoorSpace'], string>,
  sleepingAreas: {
    bedroom: 'En la recámara',
    livingRoom: 'En la sala',
    ownRoom: 'En su propio cuarto',
    anywhere: 'Donde prefiera',
  } satisfies Record<HomeFacts['sleepingArea'], string>,
  photo: (position: number, count: number) => `Foto del hogar ${position} de ${count}`,
  pledge: {
    title: 'En casa, sin jaulas',
    statement:
      'Me comprometo a cuidar a cada perro en mi propia casa y a no encerrarlo nunca en una jaula.',
    signedOn: (pledgedAt: Instant) => `Compromiso firmado el ${formatLongDate(pledgedAt)}`,
  },
};

export function describeHomeFacts(facts: HomeFacts): Record<keyof HomeFacts, string> {
  return {
    type: homeText.types[facts.type],
    outdoorSpace: homeText.outdoorSpaces[facts.outdoorSpace],
    hasChildren: facts.hasChildren ? 'Sí' : 'No',
    otherPets: facts.otherPets || 'Ninguna',
    sleepingArea: homeText.sleepingAreas[facts.sleepingArea],
    maxHoursAlone:
      facts.maxHoursAlone === 0 ? 'No se queda solo' : formatCount(facts.maxHoursAlone, 'hora'),
  };
}

export const caregiverProfileText = {
  title: (name: string) => `Perfil de ${name}`,
  previousPhoto: 'Foto anterior',
  nextPhoto: 'Foto siguiente',
  completedBookings: (count: number) =>
    formatCount(count, 'reserva completada', 'reservas completadas'),
  badges: {
    verified: 'Identidad verificada',
    medication: 'Da medicamentos',
    dogsAtHome: (count: number) =>
      count === 0 ? 'Sin perros en casa' : `${formatCount(count, 'perro')} en casa`,
  },
  about: (name: string) => `Sobre ${name}`,
  expand: 'Leer más',
  collapse: 'Leer menos',
  checks: {
    title: 'Qué verificamos',
    identity: 'Identidad',
    identityDetail: 'Nuestro equipo comparó su identificación oficial con una selfie.',
    home: 'Fotos del hogar',
    homeDetail: 'Revisamos sus fotos, su dirección y su compromiso. No visitamos el domicilio.',
    reviewedOn: (reviewedAt: Instant) => `Revisión del ${formatLongDate(reviewedAt)}`,
    none: 'Aquí se mostrará lo que nuestro equipo apruebe.',
  },
  homeTitle: 'Su hogar',
  rates: {
    title: 'Servicios y tarifas',
    none: 'Por ahora no ofrece ningún servicio.',
    note: `Precios por perro, en MXN. Se suma una cuota de servicio del ${FEE_PERCENT}% y ves el total antes de confirmar.`,
    maxDogsLabel: 'Perros por reserva',
    capacityLabel: 'Huéspedes a la vez',
    upTo: (count: number) => (count === 1 ? 'Solo 1' : `Hasta ${count}`),
    medicationLabel: 'Medicamentos',
    medication: (givesMedication: boolean) => (givesMedication ? 'Sí los da' : 'No los da'),
    walkAreasLabel: 'Pasea en',
  },
  calendar: {
    title: 'Disponibilidad',
    open: 'Disponible',
    partlyFull: 'Con lugar parte del día',
    walksOnly: 'Solo paseos',
    closed: 'No disponible',
  },
  reviews: {
    title: 'Reseñas',
    none: 'Aún no tiene reseñas. Solo puede opinar quien completó una reserva.',
    count: (count: number) => formatCount(count, 'reseña'),
    stars: (stars: number) => formatCount(stars, 'estrella'),
    showMore: 'Ver más reseñas',
  },
  area: {
    title: 'Zona aproximada',
    mapLabel: (area: string) => `Mapa de la zona aproximada: ${area}`,
    hostNote: 'Verás la dirección exacta cuando pagues un hospedaje o una guardería.',
    walkerNote: 'Los paseos empiezan en tu casa.',
  },
};
