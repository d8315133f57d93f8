import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Touchable } from '../ui/Touchable';

interface PlaceRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  isLoading?: boolean;
  onPress: () => void;
}

export function PlaceRow({ icon, title, subtitle, isLoading = false, onPress }: PlaceRowProps) {
  return (
    <Touchable
      aria-label={subtitle ? `${title}. ${subtitle}` : title}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 py-1.5"
    >
      <View className="h-10 w-10 items-center justify-center rounded-full bg-brand-tint">
        {isLoading ? <Spinner /> : <Icon name={icon} color="brand" />}
      </View>
      <View className="flex-1">
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
