import { View } from 'react-native';

import { commonText } from '../../../i18n/common';

const CARD_COUNT = 3;

export function CarouselSkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={commonText.loading}
      className="-mr-5 flex-row gap-3 overflow-hidden"
    >
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <View key={index} className="w-52 overflow-hidden rounded-2xl border border-border bg-card">
          <View className="h-36 bg-muted" />
          <View className="gap-4 px-3 py-5">
            <View className="h-4 w-1/2 rounded-full bg-muted" />
            <View className="h-3.5 w-full rounded-full bg-muted" />
            <View className="h-3.5 w-2/3 rounded-full bg-muted" />
          </View>
        </View>
      ))}
    </View>
  );
}
