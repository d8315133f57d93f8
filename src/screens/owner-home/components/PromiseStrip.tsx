import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { ownerHomeText } from '../../../i18n/ownerHome';

const { verified, atHome, live } = ownerHomeText.promises;

const PROMISES = [
  { icon: 'shield-checkmark', label: verified },
  { icon: 'home', label: atHome },
  { icon: 'navigate', label: live },
] as const;

export function PromiseStrip() {
  return (
    <View className="flex-row gap-3 rounded-2xl bg-brand-tint p-4">
      {PROMISES.map(({ icon, label }) => (
        <View key={icon} className="flex-1 items-center gap-1.5">
          <Icon name={icon} size={22} color="brand" />
          <AppText variant="detailStrong" className="text-center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
