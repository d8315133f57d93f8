import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { signInText } from '../../../i18n/signIn';
import type { CodeRequest } from '../../../store/account/signIn';

export function CodeDestination({ request: { channel, address } }: { request: CodeRequest }) {
  return (
    <View className="flex-row items-center gap-4">
      <View className="h-16 w-16 items-center justify-center rounded-2xl bg-brand-tint">
        <Icon
          name={channel === 'sms' ? 'chatbox-ellipses' : 'mail-unread'}
          size={32}
          color="brand"
        />
      </View>
      <View className="flex-1">
        <AppText role="heading" aria-level={2} variant="heading">
          {signInText.code.headings[channel]}
        </AppText>
        <AppText variant="small" color="secondary">
          {signInText.code.sentTo}
        </AppText>
        <AppText variant="smallStrong">{address}</AppText>
      </View>
    </View>
  );
}
