import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonText } from '../../i18n/common';
import { ThemeScope } from '../../theme/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { KeyboardInsetView } from './keyboard';

const MIN_TOP_GAP = 24;

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** For content whose height changes, which would otherwise move its controls. */
  isFullHeight?: boolean;
}

/** A modal panel at the bottom of the screen. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, isFullHeight, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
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
              onResponderRelease={() => onClose()}
            />
            <View
              className={`w-full max-w-column self-center rounded-t-3xl bg-page ${isFullHeight ? 'flex-1' : 'shrink'}`}
              style={{ paddingBottom: insets.bottom }}
            >
              <View className="flex-row items-center gap-3 pl-5 pr-3 pt-3">
                <AppText role="heading" aria-level={2} variant="heading" className="flex-1">
                  {title}
                </AppText>
                <IconButton icon="close" label={commonText.close} onPress={onClose} />
              </View>
              <ScrollView keyboardShouldPersistTaps="handled">
                <View className="gap-4 px-5 pb-5 pt-2">{children}</View>
              </ScrollView>
              {footer && <View className="gap-2 border-t border-border px-5 py-3">{footer}</View>}
            </View>
          </View>
        </KeyboardInsetView>
      </ThemeScope>
    </Modal>
  );
}
