import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface FactRowProps {
  icon: IconName;
  label: string;
  value: string;
}

export function FactRow({ icon, label, value }: FactRowProps) {
  return (
    <View accessible className="flex-row gap-3">
      <View className="h-9 w-9 items-center justify-center rounded-xl bg-brand-tint">
        <Icon name={icon} size={18} color="brand" />
      </View>
      <View className="flex-1">
        <AppText variant="detail" color="secondary">
          {label}
        </AppText>
        <AppText variant="smallStrong" selectable>
          {value}
        </AppText>
      </View>
    </View>
  );
}
