import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** Fills the frame of a map that cannot be shown. `children` are its actions. */
export function MapFallback({ text, children }: PropsWithChildren<{ text: string }>) {
  return (
    <View className="flex-1 items-center justify-center gap-2 p-3">
      <Icon name="map-outline" size={28} />
      <AppText variant="small" color="secondary" className="text-center">
        {text}
      </AppText>
      {children}
    </View>
  );
}
