export function createPlaceReducers() {
  return {};
}
