import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Centers a state that replaces the whole app, where no navigator exists. */
export function FullScreenMessage({ children }: PropsWithChildren) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
      {/* With no green header, the app's white status bar would be unreadable. */}
      <StatusBar style="auto" />
      <ScrollView contentContainerClassName="grow justify-center p-5">{children}</ScrollView>
    </View>
  );
}
