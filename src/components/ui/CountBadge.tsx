import { View } from 'react-native';

import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

/** Renders nothing for zero. The control around it must announce the count. */
export function CountBadge({ count, className = '' }: { count: number; className?: string }) {
  if (count === 0) return null;
  return (
    <View
      className={`h-5 min-w-5 items-center justify-center rounded-full bg-live px-1.5 ${className}`}
    >
      <AppText variant="detailStrong" color="on-live" numberOfLines={1} allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}
