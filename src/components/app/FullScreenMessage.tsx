import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Centers a state that replaces the whole app, where no navigator exists. */
export function FullScreenMessage({ children }: PropsWithChildren) {
  return (
    <View className="flex-1 justify-center bg-page p-5">
      {/* With no green header, the app's white status bar would be unreadable. */}
      <StatusBar style="auto" />
      {children}
    </View>
  );
}
