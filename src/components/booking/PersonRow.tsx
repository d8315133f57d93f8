import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { PublicIdentity } from '../../../domain/party';
import { AppText } from '../ui/AppText';
import { UserThumbnail } from '../ui/Thumbnail';

/** A photo and a name that fill a row. `children` go under the name. */
export function PersonRow({ person, children }: PropsWithChildren<{ person: PublicIdentity }>) {
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <UserThumbnail url={person.photoUrl} size={56} />
      <View className="flex-1 items-start gap-0.5">
        <AppText variant="heading" numberOfLines={2}>
          {person.displayName}
        </AppText>
        {children}
      </View>
    </View>
  );
}
