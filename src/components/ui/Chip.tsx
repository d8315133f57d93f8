import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status or a fact. It is not a control: see `Pill`. */
export function Chip({ label, tone = 'neutral', icon }: ChipProps) {
  const { className, color } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1 ${className}`}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="detailStrong" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
