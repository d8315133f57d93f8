import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Logo } from '../../../components/ui/Logo';
import { commonText } from '../../../i18n/common';
import { signInText } from '../../../i18n/signIn';

const PROMISES: { icon: IconName; text: string }[] = [
  { icon: 'shield-checkmark', text: signInText.promises.verified },
  { icon: 'home', text: signInText.promises.atHome },
  { icon: 'navigate', text: signInText.promises.live },
];

export function WelcomeHero() {
  return (
    <View className="grow items-center justify-center gap-5 px-5 py-6">
      <View className="items-center gap-1">
        <View className="mb-2 h-20 w-20 items-center justify-center rounded-3xl bg-on-header">
          <Logo size={60} color="header" />
        </View>
        <AppText role="heading" variant="display" color="on-header" maxFontSizeMultiplier={1.3}>
          {commonText.appName}
        </AppText>
        <AppText color="on-header" className="text-center">
          {commonText.tagline}
        </AppText>
      </View>

      <View className="max-w-full gap-2">
        {PROMISES.map(({ icon, text }) => (
          <View key={icon} className="flex-row items-center gap-3">
            <View className="h-8 w-8 items-center justify-center rounded-full bg-header-control">
              <Icon name={icon} size={16} color="on-header" />
            </View>
            <AppText variant="smallStrong" color="on-header" className="shrink">
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
