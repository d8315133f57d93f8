import { View } from 'react-native';

import type { ChecklistItem } from '../../../domain/onboarding';
import { setupText } from '../../i18n/caregiverSetup';
import { AppText } from '../ui/AppText';

/** Counts the steps that are not optional. Renders nothing once they are all complete. */
export function SetupProgress({ checklist }: { checklist: ChecklistItem[] }) {
  const items = checklist.filter(({ status }) => status !== 'optional');
  const completeCount = items.filter(({ status }) => status === 'complete').length;
  if (completeCount === items.length) return null;

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-1">
        {items.map(({ step }, index) => (
          <View
            key={step}
            className={`h-2 flex-1 rounded-full ${index < completeCount ? 'bg-brand' : 'bg-border'}`}
          />
        ))}
      </View>
      <AppText variant="detailStrong" color="secondary">
        {setupText.progress(completeCount, items.length)}
      </AppText>
    </View>
  );
}
