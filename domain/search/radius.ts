export const DEFAULT_RADIUS_KM = 5;
export const MAX_RADIUS_KM = 15;
export const RADIUS_OPTIONS_KM = [DEFAULT_RADIUS_KM, 10, MAX_RADIUS_KM];

/** Returns the smallest radius option that covers `radiusM`, or the largest if none does. */
export function findCoveringRadiusKm(radiusM: number): number {
  return RADIUS_OPTIONS_KM.find((radiusKm) => radiusKm * 1000 >= radiusM) ?? MAX_RADIUS_KM;
}
