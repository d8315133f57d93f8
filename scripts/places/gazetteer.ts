import { encode } from '@mapbox/polyline';

import { getBoroughName } from '../../domain/boroughs';
import { calculateBounds, decodePath } from '../../functions/src/places/geometry';
import type { Locator } from '../../functions/src/places/locator';
import type {
  AreaFeature,
  Gazetteer,
  HouseNumber,
  StreetFeature,
} from '../../functions/src/places/types';
import type { BuiltInTable } from './builtInTable';
import type { DataPack } from './dataPack';
import { mergeNeighborhoods, NEIGHBORHOOD_RADIUS_M, toAreaFeature } from './neighborhoods';
import { calculatePolygonBounds, shortenStreetName } from './shapes';

const MAIN_ROAD_CLASSES = ['motorway', 'trunk', 'primary'];
// Not in `Eje 4 Sur` or `División del Norte`, where the direction is part of the name.
const DIRECTION_SUFFIX_PATTERN = /(?<!\d| del) (?:Norte|Sur|Centro|Oriente|Poniente)$/;

function formatPostalCodeLabel(postalCode: string, neighborhood: string | null | undefined) {
  return neighborhood ? `${neighborhood}, CP ${postalCode}` : `CP ${postalCode}`;
}

function compilePostalCodes(table: BuiltInTable, pack: DataPack, locatePoint: Locator) {
  const packFeatures = pack.postalCodes.map((row): AreaFeature => ({
    ...toAreaFeature('postalCode', { ...row, name: row.cp }),
    label: formatPostalCodeLabel(row.cp, locatePoint(row)?.neighborhood),
    bounds: calculatePolygonBounds(row.geometry),
  }));

  const packCodes = new Set(pack.postalCodes.map((row) => row.cp));
  const builtInFeatures = table.neighborhoods
    .filter((row) => row.postal_code !== '' && !packCodes.has(row.postal_code))
    .map((row): AreaFeature => ({
      ...toAreaFeature('postalCode', row, NEIGHBORHOOD_RADIUS_M),
      label: formatPostalCodeLabel(row.postal_code, row.name),
      names: [row.postal_code],
    }));
  return [...packFeatures, ...builtInFeatures];
}

function listStreetNames(street: DataPack['streets'][number]): string[] {
  const { name, ref } = street;
  const names = [name];
  // People say `Xola`, `Eje 4 Sur` or both, but never a highway's route number.
  if (/^eje /i.test(ref)) names.push(ref, `${ref} ${name}`);
  // They also say `Insurgentes` for `Insurgentes Sur`.
  if (MAIN_ROAD_CLASSES.includes(street.class) && DIRECTION_SUFFIX_PATTERN.test(name)) {
    names.push(name.replace(DIRECTION_SUFFIX_PATTERN, ''));
  }
  return names;
}

function compilePackStreets(pack: DataPack): StreetFeature[] {
  const houseNumbersByStreet = new Map<number, HouseNumber[]>();
  for (const { street_id, ...houseNumber } of pack.houseNumbers) {
    const houseNumbers = houseNumbersByStreet.get(street_id) ?? [];
    houseNumbers.push(houseNumber);
    houseNumbersByStreet.set(street_id, houseNumbers);
  }

  return pack.streets.map((row) => {
    const paths = row.lines.split(' ');
    return {
      kind: 'street',
      label: shortenStreetName(row.name),
      names: listStreetNames(row),
      borough: row.borough_id,
      bounds: calculateBounds(paths.flatMap(decodePath)),
      isProminent: MAIN_ROAD_CLASSES.includes(row.class),
      paths,
      houseNumbers: houseNumbersByStreet.get(row.id) ?? [],
    };
  });
}

function compileSchematicStreets(table: BuiltInTable, pack: DataPack, locatePoint: Locator) {
  // A pack names each stretch of a highway, but not the whole: `Circuito Interior`.
  const kinds = pack.streets.length > 0 ? ['highway'] : ['highway', 'avenue', 'street'];
  return table.schematic
    .filter((row) => kinds.includes(row.kind))
    .flatMap((row): StreetFeature[] => {
      const path = encode(row.points);
      const vertices = decodePath(path);
      const middleVertex = vertices[Math.floor(vertices.length / 2)];
      const borough = middleVertex && locatePoint(middleVertex)?.borough;
      if (!borough) return [];
      return [
        {
          kind: 'street',
          label: row.name,
          names: [row.name, ...row.aliases],
          borough,
          bounds: calculateBounds(vertices),
          isProminent: row.kind !== 'street',
          paths: [path],
          houseNumbers: [],
        },
      ];
    });
}

export function compileGazetteer(
  table: BuiltInTable,
  pack: DataPack,
  locatePoint: Locator,
): Gazetteer {
  return {
    features: [
      ...table.boroughs.map((row) =>
        toAreaFeature('borough', { ...row, name: getBoroughName(row.borough_id) }),
      ),
      ...table.districts.map((row) => toAreaFeature('district', row, row.radius_m)),
      ...table.landmarks.map((row) => toAreaFeature('landmark', row)),
      ...mergeNeighborhoods(table, pack),
      ...compilePostalCodes(table, pack, locatePoint),
      ...pack.stations.map((row) => ({
        ...toAreaFeature('station', { ...row, aliases: row.short_name ? [row.short_name] : [] }),
        label: `${row.system} ${row.short_name || row.name}`,
        isProminent: row.system === 'Metro',
      })),
      ...compilePackStreets(pack),
      ...compileSchematicStreets(table, pack, locatePoint),
    ],
    postalCodeRanges: table.boroughs.map((row) => ({
      borough: row.borough_id,
      first: row.first_postal_code,
      last: row.last_postal_code,
    })),
    outsideNames: table.outsidePlaces.map((row) => row.name),
  };
}
