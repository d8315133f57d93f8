export function createSearchReducers() {
  return {};
}
