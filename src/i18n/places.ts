import { getBoroughName, isAlcaldia, type BoroughId } from '../../domain/boroughs';
import type { Place, PlacePrecision } from '../../domain/place';

const PRECISION_NAMES = {
  houseNumber: 'Número aproximado',
  corner: 'Esquina',
  station: 'Estación',
  landmark: 'Lugar conocido',
  street: 'Calle',
  neighborhood: 'Colonia',
  postalCode: 'Código postal',
} satisfies Record<Exclude<PlacePrecision, 'borough'>, string>;

function getBoroughKind(borough: BoroughId): string {
  return isAlcaldia(borough) ? 'Alcaldía' : 'Municipio';
}

export const placeText = {
  describePlace: ({ precision, borough }: Place) =>
    precision === 'borough'
      ? getBoroughKind(borough)
      : `${PRECISION_NAMES[precision]} · ${getBoroughName(borough)}`,
  useCurrentPosition: 'Usar mi ubicación actual',
  locating: 'Buscando tu ubicación…',
  suggestions: {
    label: 'Sugerencias',
    searching: 'Buscando…',
    notFoundTitle: 'No encontramos ese lugar',
    notFound: 'Agrega la colonia, el código postal o la alcaldía.',
    streetHint: 'Si buscas una calle con ese nombre, agrega su colonia.',
  },
  outside: {
    title: 'Aún no llegamos aquí',
    text: 'Por ahora estamos en la Ciudad de México y su zona metropolitana.',
  },
  searchLocation: {
    title: '¿Dónde buscas?',
    inputLabel: 'Dirección, colonia o código postal',
    placeholder: 'Por ejemplo, Roma Norte',
    home: 'Mi casa',
    recent: 'Recientes',
  },
  address: {
    empty: 'Escribe tu dirección',
    unconfirmed: (text: string) => `Falta confirmar en el mapa: ${text}`,
    inputLabel: 'Calle, número y colonia',
    placeholder: 'Por ejemplo, Uxmal 350, Narvarte',
    numberHint: 'Incluye calle y número, para que puedan llegar.',
    confirmTitle: 'Confirma el punto',
    mapLabel: 'Mapa para marcar tu dirección',
    pinPrecision: {
      houseNumber: 'El número es aproximado.',
      corner: 'Marcamos la esquina.',
      station: 'Marcamos la estación.',
      landmark: 'Marcamos un lugar cercano.',
      street: 'Encontramos la calle, pero no el número.',
      neighborhood: 'Marcamos el centro de la colonia.',
      postalCode: 'Marcamos el centro del código postal.',
      borough: 'Solo encontramos la alcaldía o el municipio.',
    } satisfies Record<PlacePrecision, string>,
    movePin: 'Mueve el mapa hasta dejar el pin en tu puerta.',
    distantPin: {
      message: 'El pin queda lejos de la dirección que escribiste.',
      moveTo: (label: string) => `Moverlo a ${label}`,
    },
    borough: 'Alcaldía o municipio',
    confirm: 'Confirmar dirección',
    searchAgain: 'Buscar otra dirección',
    pinOutside: 'Mueve el pin a la zona donde damos servicio.',
    pinUnchecked: 'Falta comprobar el punto.',
  },
};
