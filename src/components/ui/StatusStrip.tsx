import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface StatusStripProps {
  icon: IconName;
  text: string;
  tone: Tone;
}

/** A full-width line of app state at the top of a page. */
export function StatusStrip({ icon, text, tone }: StatusStripProps) {
  const { className, color } = TONES[tone];
  return (
    <View
      aria-live="polite"
      className={`flex-row items-center justify-center gap-2 px-5 py-2 ${className}`}
    >
      <Icon name={icon} size={16} color={color} />
      <AppText variant="detailStrong" color={color} className="shrink">
        {text}
      </AppText>
    </View>
  );
}
