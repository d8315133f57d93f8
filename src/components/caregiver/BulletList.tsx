import { View } from 'react-native';

import { AppText } from '../ui/AppText';

export function BulletList({ items }: { items: readonly string[] }) {
  return (
    <View className="gap-1.5">
      {items.map((item) => (
        <View key={item} className="flex-row gap-2.5">
          <AppText aria-hidden variant="smallStrong" color="secondary" className="w-5 text-center">
            •
          </AppText>
          <AppText variant="small" className="flex-1">
            {item}
          </AppText>
        </View>
      ))}
    </View>
  );
}
