import { View } from 'react-native';

import type { Instant } from '../../../domain/time';
import { homeText } from '../../i18n/caregiverProfile';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const text = homeText.pledge;

/** `pledgedAt` is null for a pledge that has not been signed yet. */
export function PledgeCard({ pledgedAt }: { pledgedAt: Instant | null }) {
  return (
    <View accessible className="gap-2 rounded-2xl bg-brand-tint p-4">
      <View className="flex-row items-center gap-2">
        <Icon name="heart" color="brand" />
        <AppText variant="bodyStrong" color="brand" className="flex-1">
          {text.title}
        </AppText>
      </View>
      <AppText>“{text.statement}”</AppText>
      {pledgedAt !== null && (
        <AppText variant="detail" color="secondary">
          {text.signedOn(pledgedAt)}
        </AppText>
      )}
    </View>
  );
}
