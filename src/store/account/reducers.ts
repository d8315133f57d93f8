export function createAccountReducers() {
  return {};
}
