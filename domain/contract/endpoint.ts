// Cloud Scheduler is not available in the Mexican region.
export const FUNCTIONS_REGION = 'us-central1';

/** Returns the callable that serves an action: `bookings` for `bookings.accept`. */
export function getCallableName(actionName: string): string {
  return actionName.slice(0, actionName.indexOf('.'));
}
