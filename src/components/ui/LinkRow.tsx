import { View } from 'react-native';

import { AppText } from './AppText';
import { PressableCard } from './Card';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface LinkRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  onPress: () => void;
}

/** A card that leads somewhere: icon tile, title, subtitle and chevron. */
export function LinkRow({ icon, title, subtitle, tone = 'brand', onPress }: LinkRowProps) {
  const { className, color } = TONES[tone];
  return (
    <PressableCard
      label={subtitle ? `${title}. ${subtitle}` : title}
      onPress={() => onPress()}
      className="flex-row items-center gap-3"
    >
      <View className={`h-11 w-11 items-center justify-center rounded-xl ${className}`}>
        <Icon name={icon} size={22} color={color} />
      </View>
      <View className="flex-1">
        <AppText variant="bodyStrong">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" />
    </PressableCard>
  );
}
