import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext, type ToastControls, type ToastMessage } from '../../hooks/useToast';
import { describeError } from '../../i18n/errors';
import type { ColorToken } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

// Clears the title bar, so that a toast never covers the back button.
const TOP_OFFSET = 62;

const APPEARANCES = {
  success: { icon: 'checkmark-circle', color: 'brand', durationMs: 3000 },
  danger: { icon: 'alert-circle', color: 'danger', durationMs: 7000 },
  message: { icon: 'chatbubble-ellipses', color: 'brand', durationMs: 6000 },
} satisfies Record<string, { icon: IconName; color: ColorToken; durationMs: number }>;

export function ToastHost({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const { icon, color, durationMs } = APPEARANCES[toast?.tone ?? 'success'];

  const controls = useMemo<ToastControls>(
    () => ({
      showToast: setToast,
      showError: (error) => setToast({ text: describeError(error), tone: 'danger' }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast, durationMs]);

  function handlePress() {
    toast?.onPress?.();
    setToast(null);
  }

  return (
    <ToastContext value={controls}>
      {children}
      {toast && (
        <View
          role="alert"
          className="absolute w-full max-w-column self-center px-4"
          style={{ top: insets.top + TOP_OFFSET }}
        >
          <Touchable
            onPress={handlePress}
            className="flex-row items-center gap-3 rounded-2xl border border-field-border bg-card p-3.5"
          >
            <Icon name={icon} size={24} color={color} />
            <View className="flex-1">
              {Boolean(toast.title) && <AppText variant="smallStrong">{toast.title}</AppText>}
              <AppText variant="small" numberOfLines={4}>
                {toast.text}
              </AppText>
            </View>
          </Touchable>
        </View>
      )}
    </ToastContext>
  );
}
