import { useMutation } from '@tanstack/react-query';

import { getBoroughName } from '../../../domain/boroughs';
import { AppError } from '../../../domain/errors';
import type { SearchLocation } from '../../../domain/place';
import { callAction } from '../../services/actions';
import { getCurrentPosition } from '../../services/currentPosition';

async function getCurrentLocation(): Promise<SearchLocation> {
  const position = await getCurrentPosition();
  const area = await callAction('places.locatePoint', position);
  if (!area) throw new AppError('outsideServiceArea');
  const { borough, neighborhood } = area;
  return { ...position, borough, label: neighborhood ?? getBoroughName(borough) };
}

/** Reads the device's position on demand, and names it after its neighborhood. */
export function useCurrentLocation() {
  return useMutation({ mutationFn: getCurrentLocation });
}
