import { useRef, type PropsWithChildren } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

// Leaves room under the focused field for its error and for the page's footer.
const FOCUSED_FIELD_MARGIN = 130;
// A sheet's footer is outside its scroll view, so only the error needs room.
const SHEET_FIELD_MARGIN = 32;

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

/** For a `KeyboardInsetView`: when that shrinks it, iOS leaves the focused field out of view. */
export function SheetScrollView({ children }: PropsWithChildren) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  function scrollToFocusedField(viewportHeight: number): void {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const offset = Math.min(y, y + height + SHEET_FIELD_MARGIN - viewportHeight);
        if (offset > scrollOffsetRef.current) {
          scrollViewRef.current?.scrollTo({ y: offset, animated: false });
        }
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => scrollToFocusedField(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} collapsable={false}>
        {children}
      </View>
    </ScrollView>
  );
}
