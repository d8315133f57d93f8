export function createChatReducers() {
  return {};
}
