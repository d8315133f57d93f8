import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Shrinks its content above the keyboard, which edge-to-edge Android does not do by itself. */
export function KeyboardInsetView({
  hasBottomInset,
  children,
}: PropsWithChildren<{ hasBottomInset: boolean }>) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the content's padding for it can go under the keyboard.
      keyboardVerticalOffset={hasBottomInset ? -insets.bottom : 0}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
