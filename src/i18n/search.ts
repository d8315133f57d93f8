import { getBoroughName } from '../../domain/boroughs';
import type { Cents } from '../../domain/money';
import type { Area } from '../../domain/place';
import { countUnits, type Schedule, type Service } from '../../domain/schedule';
import type { FilterName } from '../../domain/search/filters';
import type { SearchSort } from '../../domain/search/order';
import { formatCount, formatMoneyShort } from './format';
import { formatUnits } from './schedule';

const formatCaregiverCount = (count: number) => formatCount(count, 'cuidador', 'cuidadores');

/** `Narvarte Poniente`, or the borough where the neighborhood is unknown. */
export function formatShortArea({ neighborhood, borough }: Area): string {
  return neighborhood ?? getBoroughName(borough);
}

export const searchText = {
  submit: 'Buscar cuidadores',
  serviceHints: {
    boarding: 'Por noche',
    daycare: 'Por horas',
    walk: 'Por tu colonia',
  } satisfies Record<Service, string>,
  summary: {
    fallbackDog: 'Perro mediano',
    chooseDates: 'Elige fechas',
    editDraft: (summary: string) => `Cambiar servicio, fechas y perros: ${summary}`,
    near: 'Cerca de',
    nearHome: 'Tu casa',
    editLocation: (label: string) => `Cambiar ubicación: ${label}`,
  },
  views: { label: 'Vista', list: 'Lista', map: 'Mapa' },
  start: {
    title: '¿Qué cuidado buscas?',
    text: 'Elige el servicio y las fechas. Verás solo a quien tiene lugar, con el precio total.',
  },
  results: {
    count: (count: number, radiusKm: number) => `${formatCaregiverCount(count)} a ${radiusKm} km`,
    verified: 'Verificado',
    atHome: 'En casa',
    total: (schedule: Schedule) => `total, ${formatUnits(schedule.service, countUnits(schedule))}`,
    distance: (distance: string) => `a ${distance}`,
    compare: 'Comparar',
    compareCaregiver: (name: string) => `Comparar a ${name}`,
    book: 'Reservar',
    bookCaregiver: (name: string) => `Reservar con ${name}`,
    footnote: 'Los precios ya incluyen la cuota de servicio. Las distancias son aproximadas.',
  },
  sort: {
    title: 'Ordenar por',
    edit: (label: string) => `Ordenar por: ${label}`,
    options: {
      distance: 'Más cerca',
      price: 'Menor precio',
      rating: 'Mejor calificación',
    } satisfies Record<SearchSort, string>,
  },
  filters: {
    title: 'Filtros',
    open: (activeCount: number) => (activeCount > 0 ? `Filtros (${activeCount})` : 'Filtros'),
    labels: {
      noDogsAtHome: 'Sin perros en casa',
      outdoorSpace: 'Espacio exterior',
      noChildren: 'Sin niños',
      givesMedication: 'Da medicamentos',
      maxTotalCents: 'Total máximo',
      minRating: 'Calificación mínima',
    } satisfies Record<FilterName, string>,
    hints: {
      noDogsAtHome: 'No tiene perros propios',
      outdoorSpace: 'Balcón, patio o jardín',
      noChildren: 'En su casa no viven niños',
      givesMedication: 'Puede seguir un tratamiento',
    },
    radius: 'Distancia máxima',
    radiusOption: (radiusKm: number) => `${radiusKm} km`,
    anyRating: 'Todas',
    ratingOption: (rating: number) => `${rating}+`,
    maxTotalPlaceholder: 'Sin límite',
    maxTotalHint: 'En pesos, por toda la reserva y con la cuota incluida.',
    checkMaxTotal: 'Revisa el total máximo',
    clear: 'Limpiar',
    showResults: 'Ver resultados',
    showCount: (count: number) =>
      count > 0 ? `Ver ${formatCaregiverCount(count)}` : 'Sin resultados',
  },
  empty: {
    title: 'Nadie disponible con esta búsqueda',
    withSuggestions: 'Con un pequeño cambio sí hay cuidadores para tus fechas.',
    withoutSuggestions: 'Prueba con otras fechas o busca en otra zona.',
    widerRadius: (count: number, radiusKm: number) => `Hay ${count} a ${radiusKm} km`,
    widenRadius: 'Ampliar la zona',
    withoutFilter: (count: number) => `Hay ${count} sin este filtro`,
    removeFilter: (label: string) => `Quitar “${label}”`,
    withoutFilters: (count: number, radiusKm: number) =>
      `Hay ${count} a ${radiusKm} km sin filtros`,
    removeFilters: 'Quitar los filtros',
    changeDates: 'Cambiar fechas',
    changeLocation: 'Buscar en otra zona',
  },
  noDogs: {
    text: 'Buscamos para un perro mediano. El precio cambia con el tamaño del tuyo.',
    addDog: 'Agregar a mi perro',
    chooseDogs: 'Elegir perros',
  },
  walkAwayFromHome: {
    title: 'Los paseos empiezan en tu casa',
    text: (boroughName: string) =>
      `Estás buscando en otra zona. Solo podrás reservar con quien también pasee en ${boroughName}.`,
    searchNearHome: 'Buscar cerca de mi casa',
  },
  map: {
    label: 'Mapa de cuidadores',
    origin: (label: string) => `Tu búsqueda: ${label}`,
    pinText: (totalCents: Cents, otherCount: number) =>
      formatMoneyShort(totalCents) + (otherCount > 0 ? ` (+${otherCount})` : ''),
    pinLabel: (name: string, totalCents: Cents, otherCount: number) =>
      `Ver en el mapa a ${name}, ${formatMoneyShort(totalCents)}` +
      (otherCount > 0 ? ` y ${otherCount} más` : ''),
    searchArea: 'Buscar en esta zona',
    showMore: (shownCount: number, totalCount: number) =>
      `Ver más (${shownCount} de ${totalCount})`,
    nextAtPin: (position: number, count: number) => `Siguiente aquí (${position} de ${count})`,
    pinLimit: (limit: number, totalCount: number) => `Ves los primeros ${limit} de ${totalCount}`,
    unnamedArea: 'Zona del mapa',
    searching: 'Buscando…',
    noResults: 'Nadie disponible aquí. Ver opciones',
  },
  comparisonBar: {
    compare: (count: number) => `Comparar (${count})`,
    chooseAnother: 'Elige a alguien más para comparar',
    clear: 'Quitar la selección',
    limitReached: (limit: number) => `Puedes comparar hasta ${limit} a la vez. Quita a alguien.`,
  },
  favorite: {
    add: (name?: string) => (name ? `Guardar a ${name} en favoritos` : 'Guardar en favoritos'),
    remove: (name?: string) => (name ? `Quitar a ${name} de favoritos` : 'Quitar de favoritos'),
    limitReached: (limit: number) => `Ya tienes ${limit} favoritos. Quita uno para guardar otro.`,
  },
};
