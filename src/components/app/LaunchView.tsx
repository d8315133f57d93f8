import { View } from 'react-native';

import { Logo } from '../ui/Logo';
import { Spinner } from '../ui/Spinner';

/** Continues the splash screen while the signed-in app loads. */
export function LaunchView() {
  return (
    <View className="flex-1 items-center justify-center gap-6 bg-header">
      <Logo size={120} />
      <Spinner color="on-header" />
    </View>
  );
}
