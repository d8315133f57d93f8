import { View } from 'react-native';

import { AppText } from '../ui/AppText';

/** The text to the left of a control. */
export function RowLabel({ label, hint }: { label: string; hint?: string }) {
  return (
    <View className="flex-1">
      <AppText variant="bodyStrong">{label}</AppText>
      {Boolean(hint) && (
        <AppText variant="small" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}
