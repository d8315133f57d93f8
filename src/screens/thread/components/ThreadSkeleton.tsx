import { View } from 'react-native';

import { commonText } from '../../../i18n/common';

export function ThreadSkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={commonText.loading}
      className="flex-1 justify-end gap-2.5 overflow-hidden p-4"
    >
      <View className="h-10 w-1/2 rounded-2xl bg-muted" />
      <View className="h-16 w-2/3 self-end rounded-2xl bg-muted" />
      <View className="h-16 w-3/5 rounded-2xl bg-muted" />
      <View className="h-10 w-2/5 self-end rounded-2xl bg-muted" />
    </View>
  );
}
