import { View } from 'react-native';

import { formatPhone } from '../../../../domain/phone';
import type { Account, User } from '../../../../domain/user';
import { AppText } from '../../../components/ui/AppText';
import { UserThumbnail } from '../../../components/ui/Thumbnail';

interface ProfileHeaderProps {
  user: User;
  account: Account | null | undefined;
}

export function ProfileHeader({ user, account }: ProfileHeaderProps) {
  return (
    <View accessible className="mb-1 flex-row items-center gap-3 rounded-2xl bg-header-control p-3">
      <UserThumbnail url={user.photoUrl} size={56} />
      <View className="flex-1">
        <AppText variant="heading" color="on-header" numberOfLines={1}>
          {user.name}
        </AppText>
        {account && (
          <AppText variant="small" color="on-header" numberOfLines={1}>
            {account.channel === 'sms' ? formatPhone(account.address) : account.address}
          </AppText>
        )}
      </View>
    </View>
  );
}
