import type { PropsWithChildren } from 'react';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

// Leaves room under the focused field for its error and for the page's footer.
const FOCUSED_FIELD_MARGIN = 130;

interface KeyboardViewProps extends PropsWithChildren {
  isEnabled?: boolean;
  /** The content's own padding for the home bar, which can go under the keyboard. */
  bottomInset: number;
}

/** Shrinks its content above the keyboard, which edge-to-edge Android does not do by itself. */
export function KeyboardInsetView({ isEnabled = true, bottomInset, children }: KeyboardViewProps) {
  return (
    <KeyboardAvoidingView
      enabled={isEnabled}
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** Moves its content up with the keyboard. */
export function KeyboardFooterView({ isEnabled = true, bottomInset, children }: KeyboardViewProps) {
  return (
    <KeyboardStickyView enabled={isEnabled} offset={{ opened: bottomInset }}>
      {children}
    </KeyboardStickyView>
  );
}

/** Scrolls the focused field into view when the keyboard opens. */
export function KeyboardScrollView({ children }: PropsWithChildren) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
