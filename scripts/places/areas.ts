import type { AreaData, Outline } from '../../functions/src/places/types';
import type { BuiltInTable } from './builtInTable';
import type { DataPack } from './dataPack';
import { mergeNeighborhoods } from './neighborhoods';
import { calculatePolygonBounds } from './shapes';

function toOutline({ name, borough_id, geometry }: DataPack['boroughs'][number]): Outline {
  return { name, borough: borough_id, bounds: calculatePolygonBounds(geometry), geometry };
}

export function compileAreaData(table: BuiltInTable, pack: DataPack): AreaData {
  const neighborhoodPoints = mergeNeighborhoods(table, pack).map(({ center, borough, label }) => ({
    ...center,
    borough,
    neighborhood: label,
  }));
  const otherPoints = [...table.boroughs, ...table.landmarks].map(({ lat, lng, borough_id }) => ({
    lat,
    lng,
    borough: borough_id,
    neighborhood: null,
  }));
  const outsidePoints = table.outsidePlaces.flatMap(({ lat, lng }) =>
    lat === '' || lng === '' ? [] : { lat, lng, borough: null, neighborhood: null },
  );

  return {
    referencePoints: [...neighborhoodPoints, ...otherPoints, ...outsidePoints],
    boroughOutlines: pack.boroughs.map(toOutline),
    neighborhoodOutlines: pack.neighborhoods.map(toOutline),
  };
}
