import { View } from 'react-native';

import { commonText } from '../../i18n/common';
import { Card } from './Card';

/** The loading state: cards in the shape of a typical row. */
export function Skeleton({ rowCount = 3 }: { rowCount?: number }) {
  return (
    <View accessible role="progressbar" aria-label={commonText.loading} className="gap-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row gap-3">
          <View className="h-16 w-16 rounded-xl bg-muted" />
          <View className="flex-1 justify-center gap-2">
            <View className="h-4 w-2/3 rounded-full bg-muted" />
            <View className="h-3 w-full rounded-full bg-muted" />
            <View className="h-3 w-1/3 rounded-full bg-muted" />
          </View>
        </Card>
      ))}
    </View>
  );
}
