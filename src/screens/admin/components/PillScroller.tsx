import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsWideLayout } from '../../../hooks/useIsWideLayout';

/** On a phone, keeps a group of pills in one row that scrolls from edge to edge. */
export function PillScroller({ children }: PropsWithChildren) {
  if (useIsWideLayout()) return children;
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="px-5">{children}</View>
      </ScrollView>
    </View>
  );
}
