export function createTrackingReducers() {
  return {};
}
