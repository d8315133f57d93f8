import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardScrollView } from '../../../components/ui/keyboard';
import { WelcomeHero } from './WelcomeHero';

/** Unlike `Page`, its green block scrolls, which leaves the form room above the keyboard. */
export function WelcomeFrame({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      {/* Shows under the status bar, and when iOS bounces at the top. */}
      <View className="absolute left-0 right-0 top-0 h-1/2 bg-header" />
      <KeyboardScrollView>
        <View className="bg-header" style={{ minHeight: height - insets.top }}>
          <WelcomeHero />
          <View className="rounded-t-3xl bg-page" style={{ paddingBottom: insets.bottom }}>
            <View className="w-full max-w-column gap-4 self-center px-5 pb-1 pt-5">{children}</View>
          </View>
        </View>
      </KeyboardScrollView>
    </View>
  );
}
