import type { Address } from '../../domain/place';
import { locatePoint } from '../../functions/src/places/locate';
import type { Random } from '../random';

type Neighborhood = [name: string, lat: number, lng: number, streets: string[]];

export const CENTRAL_NEIGHBORHOODS: Neighborhood[] = [
  ['Narvarte Poniente', 19.395, -99.156, ['Uxmal', 'Yácatas', 'Anaxágoras']],
  ['Hipódromo', 19.409, -99.171, ['Ámsterdam', 'Campeche', 'Chilpancingo']],
  ['Del Valle Centro', 19.383, -99.167, ['Amores', 'Patricio Sanz', 'Pilares']],
  ['Roma Norte', 19.418, -99.162, ['Colima', 'Orizaba', 'Tabasco']],
  ['Narvarte Oriente', 19.392, -99.15, ['Petén', 'Xochicalco', 'Mitla']],
  ['Condesa', 19.415, -99.175, ['Pachuca', 'Atlixco', 'Cuernavaca']],
  ['Nápoles', 19.392, -99.177, ['Dakota', 'Pennsylvania', 'Georgia']],
  ['Roma Sur', 19.406, -99.162, ['Tlaxcala', 'Tonalá', 'Bajío']],
  ['Portales Norte', 19.373, -99.149, ['Rumania', 'Bélgica', 'Canarias']],
  ['Juárez', 19.427, -99.16, ['Liverpool', 'Havre', 'Marsella']],
  ['Álamos', 19.398, -99.142, ['Castilla', 'Cádiz', 'Soria']],
  ['Santa María la Ribera', 19.448, -99.158, ['Sabino', 'Fresno', 'Naranjo']],
];

export const OUTER_NEIGHBORHOODS: Neighborhood[] = [
  ['Del Carmen', 19.353, -99.163, ['Londres', 'Berlín', 'Viena']],
  ['Polanco', 19.433, -99.194, ['Horacio', 'Homero', 'Tennyson']],
  ['Escandón', 19.402, -99.18, ['José Martí', 'Progreso', 'Agricultura']],
  ['San Ángel', 19.346, -99.193, ['Frontera', 'Amargura', 'Galeana']],
  ['Lindavista', 19.49, -99.13, ['Matanzas', 'Lima', 'Riobamba']],
  ['Ciudad Satélite', 19.509, -99.237, ['Circuito Poetas', 'Circuito Pintores']],
];

const MAX_OFFSET_MICRODEGREES = 1800;

export function generateAddress([name, lat, lng, streets]: Neighborhood, random: Random): Address {
  const pickOffset = () =>
    random.pickInteger(-MAX_OFFSET_MICRODEGREES, MAX_OFFSET_MICRODEGREES) / 1e6;
  const point = { lat: lat + pickOffset(), lng: lng + pickOffset() };
  const location = locatePoint(point);
  if (!location) throw new Error(`The seed neighborhood name=${name} is outside the service area`);

  const text = `${random.pickItem(streets)} ${random.pickInteger(12, 280)}, ${name}`;
  return { ...point, text, borough: location.borough };
}
