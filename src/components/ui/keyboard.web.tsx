import type { PropsWithChildren } from 'react';

// A browser scrolls the focused field above its own keyboard.

export function KeyboardProvider({ children }: PropsWithChildren) {
  return children;
}

export function KeyboardInsetView({ children }: PropsWithChildren) {
  return children;
}
