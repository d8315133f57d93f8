export function useChatSession(): void {}
