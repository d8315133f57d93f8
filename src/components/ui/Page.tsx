import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../hooks/useIsOnline';
import { commonText } from '../../i18n/common';
import { KeyboardFooterView, KeyboardInsetView, KeyboardScrollView } from './keyboard';
import { IsTabScreenContext, PageStatusContext } from './pageContext';
import { StatusStrip } from './StatusStrip';
import { TitleBar, type TitleBarProps } from './TitleBar';

interface PageProps extends PropsWithChildren, Omit<TitleBarProps, 'showBack'> {
  /** By default, every screen but a tab has a back button. */
  showBack?: boolean;
  /** Extra content in the green header, under the title. */
  headerContent?: ReactNode;
  /** Stays at the bottom, above the keyboard. Holds the screen's main action. */
  footer?: ReactNode;
  /** `scroll` pads and spaces the children. `fill` leaves that to a list or map. */
  layout?: 'scroll' | 'fill';
  /** Uses the width of a large window instead of a centered column. */
  wide?: boolean;
}

/** The frame of every screen: header, sheet, offline strip, footer, safe areas and keyboard. */
export function Page({
  showBack,
  headerContent,
  footer,
  layout = 'scroll',
  wide,
  children,
  ...titleBar
}: PageProps) {
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(IsTabScreenContext);
  const status = useContext(PageStatusContext);
  const isOnline = useIsOnline();

  const columnClasses = `w-full self-center ${wide ? 'max-w-wide' : 'max-w-column'}`;
  const bottomInset = isTabScreen ? 0 : insets.bottom;

  return (
    <KeyboardInsetView isEnabled={layout === 'fill'} bottomInset={bottomInset}>
      <View className="flex-1 bg-header" style={{ paddingTop: insets.top }}>
        <View className={`gap-3 px-5 py-3 ${columnClasses}`}>
          <TitleBar {...titleBar} showBack={showBack ?? !isTabScreen} />
          {headerContent}
        </View>

        <View className="flex-1 overflow-hidden rounded-t-3xl bg-page">
          {!isOnline && (
            <StatusStrip tone="warning" icon="cloud-offline" text={commonText.offlineBanner} />
          )}
          {status}
          {layout === 'scroll' ? (
            <KeyboardScrollView>
              <View className={`gap-5 p-5 ${columnClasses}`}>{children}</View>
            </KeyboardScrollView>
          ) : (
            <View className={`flex-1 ${columnClasses}`}>{children}</View>
          )}
          <KeyboardFooterView
            isEnabled={layout === 'scroll' && !isTabScreen}
            bottomInset={bottomInset}
          >
            <View
              className={footer ? 'border-t border-border bg-card' : ''}
              style={{ paddingBottom: bottomInset }}
            >
              {footer && <View className={`gap-2 px-5 py-3 ${columnClasses}`}>{footer}</View>}
            </View>
          </KeyboardFooterView>
        </View>
      </View>
    </KeyboardInsetView>
  );
}
