import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

// A browser scrolls the focused field above its own keyboard.

export function KeyboardProvider({ children }: PropsWithChildren) {
  return children;
}

export function KeyboardInsetView({ children }: PropsWithChildren) {
  return children;
}

export function KeyboardFooterView({ children }: PropsWithChildren) {
  return children;
}

/** Focusable, so that a page with no controls can be scrolled with the arrow keys. */
export function KeyboardScrollView({ children }: PropsWithChildren) {
  return <ScrollView tabIndex={0}>{children}</ScrollView>;
}

export function SheetScrollView({ children }: PropsWithChildren) {
  return <ScrollView>{children}</ScrollView>;
}
