export function createBookingReducers() {
  return {};
}
