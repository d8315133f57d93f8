import { View } from 'react-native';

import type { ComparedCaregiver } from '../../../../domain/search/comparison';
import { AppText } from '../../../components/ui/AppText';
import { UserThumbnail } from '../../../components/ui/Thumbnail';
import { Touchable } from '../../../components/ui/Touchable';
import { compareText } from '../../../i18n/compare';

interface ColumnHeadersProps {
  caregivers: ComparedCaregiver[];
  onOpenProfile: (caregiverId: string) => void;
}

/** Sits in the page's header, so that the names stay in view while the rows scroll. */
export function ColumnHeaders({ caregivers, onOpenProfile }: ColumnHeadersProps) {
  return (
    <View className="flex-row gap-2">
      {caregivers.map(({ profile }) => (
        <Touchable
          key={profile.userId}
          aria-label={compareText.openProfile(profile.displayName)}
          onPress={() => onOpenProfile(profile.userId)}
          className="flex-1 items-center gap-1"
        >
          <View className="rounded-full border-2 border-on-header">
            <UserThumbnail url={profile.photoUrl} size={48} />
          </View>
          <AppText variant="smallStrong" color="on-header" numberOfLines={1}>
            {profile.displayName}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
