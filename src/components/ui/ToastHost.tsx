import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext, type ToastControls, type ToastMessage } from '../../hooks/useToast';
import { describeError } from '../../i18n/errors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// Clears the title bar, so that a toast never covers the back button.
const TOP_OFFSET = 80;

const INVERSE_SURFACE = { className: 'bg-primary', color: 'page' } as const;
const DANGER_SURFACE = { className: 'bg-danger', color: 'on-danger' } as const;

const APPEARANCES = {
  success: { ...INVERSE_SURFACE, icon: 'checkmark-circle', durationMs: 3000 },
  danger: { ...DANGER_SURFACE, icon: 'alert-circle', durationMs: 7000 },
  message: { ...INVERSE_SURFACE, icon: 'chatbubble-ellipses', durationMs: 6000 },
} as const;

export function ToastHost({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const { className, color, icon, durationMs } = APPEARANCES[toast?.tone ?? 'success'];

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
            className={`flex-row items-center gap-3 rounded-2xl p-3.5 ${className}`}
          >
            <Icon name={icon} size={24} color={color} />
            <View className="flex-1">
              {Boolean(toast.title) && (
                <AppText variant="smallStrong" color={color} numberOfLines={1}>
                  {toast.title}
                </AppText>
              )}
              <AppText variant="small" color={color} numberOfLines={4}>
                {toast.text}
              </AppText>
            </View>
          </Touchable>
        </View>
      )}
    </ToastContext>
  );
}
