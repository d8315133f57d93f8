import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsWideLayout } from '../../../hooks/useIsWideLayout';

/** The map takes most of the screen. `children` scroll under it, or beside it on a wide window. */
export function MapWithPanel({ map, children }: PropsWithChildren<{ map: ReactNode }>) {
  const isWide = useIsWideLayout();
  return (
    <View className={`flex-1 ${isWide ? 'flex-row' : ''}`}>
      <View
        className={`flex-1 border-border ${isWide ? 'my-5 ml-5 overflow-hidden rounded-2xl border' : 'border-b'}`}
      >
        {map}
      </View>
      <View className={isWide ? 'w-[400px]' : 'max-h-[44%]'}>
        <ScrollView tabIndex={0}>
          <View className="gap-4 p-5">{children}</View>
        </ScrollView>
      </View>
    </View>
  );
}
