import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { commonText } from '../../i18n/common';
import { ThemeScope } from '../../theme/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { KeyboardInsetView, SheetScrollView } from './keyboard';

const MIN_TOP_GAP = 24;

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** For content whose height changes, which would otherwise move its controls. */
  isFullHeight?: boolean;
  /** Closing then asks first. The question replaces the footer, since iOS shows one modal at a time. */
  hasUnsavedChanges?: boolean;
}

function DiscardPrompt({ onDiscard, onCancel }: { onDiscard: () => void; onCancel: () => void }) {
  const { message, confirmLabel, cancelLabel } = commonText.discard;
  useAnnouncement(message);
  return (
    <>
      <AppText role="alert" variant="smallStrong" className="text-center">
        {message}
      </AppText>
      <Button variant="danger" size="compact" label={confirmLabel} onPress={onDiscard} />
      <Button variant="secondary" size="compact" label={cancelLabel} onPress={onCancel} />
    </>
  );
}

/** A modal panel at the bottom of the screen. It is open for as long as it is rendered. */
export function Sheet({
  title,
  onClose,
  footer,
  isFullHeight,
  hasUnsavedChanges,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (!hasUnsavedChanges) return onClose();
    Keyboard.dismiss();
    setIsConfirmingDiscard(true);
  }

  function handleBackdropPress(): void {
    // On iOS, number pads and multiline fields have no key that hides the keyboard.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else requestClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={requestClose}
    >
      <ThemeScope>
        <KeyboardInsetView bottomInset={insets.bottom}>
          <View
            className="flex-1 justify-end bg-scrim"
            style={{ paddingTop: insets.top + MIN_TOP_GAP }}
          >
            <View
              className="absolute inset-0"
              onStartShouldSetResponder={() => true}
              onResponderRelease={handleBackdropPress}
            />
            <View
              className={`w-full max-w-column self-center rounded-t-3xl border-t border-border bg-page ${isFullHeight ? 'flex-1' : 'shrink'}`}
              style={{ paddingBottom: insets.bottom }}
              onAccessibilityEscape={requestClose}
            >
              <View className="flex-row items-center gap-3 pl-5 pr-3 pt-3">
                <AppText
                  role="heading"
                  aria-level={2}
                  variant="heading"
                  numberOfLines={3}
                  className="flex-1"
                >
                  {title}
                </AppText>
                <IconButton icon="close" label={commonText.close} onPress={requestClose} />
              </View>
              <SheetScrollView>
                <View className="gap-4 px-5 pb-5 pt-2">{children}</View>
              </SheetScrollView>
              {(isConfirmingDiscard || footer) && (
                <View className="gap-2 border-t border-border px-5 py-3">
                  {isConfirmingDiscard ? (
                    <DiscardPrompt
                      onDiscard={onClose}
                      onCancel={() => setIsConfirmingDiscard(false)}
                    />
                  ) : (
                    footer
                  )}
                </View>
              )}
            </View>
          </View>
        </KeyboardInsetView>
      </ThemeScope>
    </Modal>
  );
}
