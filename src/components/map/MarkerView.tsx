import { View } from 'react-native';

import type { ColorToken } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import type { MarkerAppearance } from './types';

const BADGES = {
  live: { className: 'h-10 w-10 bg-live', icon: 'paw', color: 'on-live' },
  stale: { className: 'h-10 w-10 bg-secondary', icon: 'paw', color: 'card' },
  home: { className: 'h-9 w-9 bg-brand', icon: 'home', color: 'on-brand' },
  end: { className: 'h-9 w-9 bg-primary', icon: 'flag', color: 'card' },
} satisfies Record<string, { className: string; icon: IconName; color: ColorToken }>;

const Z_INDEXES = { origin: 0, start: 0, home: 1, end: 1, price: 2, stale: 3, live: 3 };
const SELECTED_Z_INDEX = 4;

export function getMarkerZIndex(marker: MarkerAppearance): number {
  return marker.kind === 'price' && marker.isSelected ? SELECTED_Z_INDEX : Z_INDEXES[marker.kind];
}

function MarkerSymbol({ marker }: { marker: MarkerAppearance }) {
  switch (marker.kind) {
    case 'price': {
      const stateClasses = marker.isSelected ? 'border-card bg-brand' : 'border-brand bg-card';
      return (
        <View className={`rounded-full border-[1.5px] px-2.5 py-1 ${stateClasses}`}>
          <AppText
            variant="smallStrong"
            color={marker.isSelected ? 'on-brand' : 'primary'}
            maxFontSizeMultiplier={1.3}
          >
            {marker.text}
          </AppText>
        </View>
      );
    }
    case 'origin':
      return <View className="h-5 w-5 rounded-full border-[3px] border-card bg-primary" />;
    case 'start':
      return <View className="h-4 w-4 rounded-full border-4 border-primary bg-card" />;
    default: {
      const { className, icon, color } = BADGES[marker.kind];
      return (
        <View
          className={`items-center justify-center rounded-full border-[3px] border-card ${className}`}
        >
          <Icon name={icon} size={18} color={color} />
        </View>
      );
    }
  }
}

/** A marker's symbol, centered in a touch target. */
export function MarkerView({ marker }: { marker: MarkerAppearance }) {
  return (
    <View className="min-h-11 min-w-11 items-center justify-center">
      <MarkerSymbol marker={marker} />
    </View>
  );
}
