import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardInsetView } from '../../../components/ui/keyboard';
import { WelcomeHero } from './WelcomeHero';

/** Unlike `Page`, its green block scrolls, which leaves the footer room above the keyboard. */
export function WelcomeFrame({ footer, children }: PropsWithChildren<{ footer: ReactNode }>) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardInsetView bottomInset={insets.bottom}>
      <View className="flex-1 bg-header" style={{ paddingTop: insets.top }}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow"
        >
          <WelcomeHero />
          <View className="rounded-t-3xl bg-page">
            <View className="w-full max-w-column gap-3 self-center px-5 pb-2 pt-5">{children}</View>
          </View>
        </ScrollView>
        <View className="border-t border-border bg-card" style={{ paddingBottom: insets.bottom }}>
          <View className="w-full max-w-column gap-3 self-center px-5 py-3">{footer}</View>
        </View>
      </View>
    </KeyboardInsetView>
  );
}
