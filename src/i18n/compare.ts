import { formatCount } from './format';

export const compareText = {
  title: 'Comparar',
  rows: {
    total: 'Total con cuota de servicio',
    rate: (unit: string) => `Tarifa ${unit}`,
    distance: 'Distancia',
    rating: 'Calificación',
    review: 'Reseña reciente',
    dogsAtHome: 'Perros en casa',
    home: 'Su hogar',
    timeAlone: 'Tiempo máximo a solas',
    medication: 'Da medicamentos',
    completedBookings: 'Reservas completadas',
  },
  best: 'mejor opción',
  legend: 'Marcamos la mejor opción de cada fila.',
  unavailable: 'No disponible',
  forDogs: (dogCount: number) => `por ${formatCount(dogCount, 'perro')}`,
  noReviews: 'Sin reseñas',
  rating: (ratingAvg: number) => `${ratingAvg.toFixed(1)} de 5`,
  reviewCount: (count: number) => formatCount(count, 'reseña'),
  stars: (stars: number) => formatCount(stars, 'estrella'),
  reviewQuote: (comment: string | null, authorName: string) =>
    comment ? `${authorName}: “${comment}”` : authorName,
  noDogs: 'Ninguno',
  noHome: 'Solo paseos',
  homeTypes: { house: 'Casa', apartment: 'Depto.' },
  children: (hasChildren: boolean) => (hasChildren ? 'Con niños' : 'Sin niños'),
  yes: 'Sí',
  no: 'No',
  openProfile: (name: string) => `Ver el perfil de ${name}`,
  message: 'Mensaje',
  messageCaregiver: (name: string) => `Mensaje para ${name}`,
  missing: (count: number) =>
    count === 1
      ? 'Uno de los perfiles que elegiste ya no está disponible.'
      : `${count} de los perfiles que elegiste ya no están disponibles.`,
  empty: {
    title: 'No hay nada que comparar',
    text: 'Busca con tus fechas y marca a dos o tres cuidadores.',
    action: 'Ir a Buscar',
  },
};
