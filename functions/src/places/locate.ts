import { AppError } from '../../../domain/errors';
import type { Coordinates } from '../../../domain/geo';
import type { Address, Area, PointLocation } from '../../../domain/place';
import { createLocator, type Locator } from './locator';
import { readAreaData } from './placeData';

// Created on first use, so that a function that locates nothing never reads the data.
let locator: Locator | undefined;

/** Returns the borough and neighborhood at `point`, or null outside the service area. */
export function locatePoint(point: Coordinates): PointLocation | null {
  locator ??= createLocator(readAreaData());
  return locator(point);
}

/** Returns the public area of `address`. Throws if its borough is not at or beside its pin. */
export function resolveAddressArea(address: Address): Area {
  const location = locatePoint(address);
  if (!location) throw new AppError('outsideServiceArea');
  if (!location.allowedBoroughs.includes(address.borough)) throw new AppError('boroughMismatch');

  // The neighborhood at the pin would contradict an adjacent borough that the user chose.
  const neighborhood = address.borough === location.borough ? location.neighborhood : null;
  return { borough: address.borough, neighborhood };
}
