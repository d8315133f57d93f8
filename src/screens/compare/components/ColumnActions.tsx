import { View } from 'react-native';

import type { CaregiverProfile } from '../../../../domain/caregiver';
import type { ComparedCaregiver } from '../../../../domain/search/comparison';
import { Button } from '../../../components/ui/Button';
import { compareText } from '../../../i18n/compare';
import { searchText } from '../../../i18n/search';

interface ColumnActionsProps {
  caregivers: ComparedCaregiver[];
  onMessage: (profile: CaregiverProfile) => void;
  onBook: (caregiverId: string) => void;
}

export function ColumnActions({ caregivers, onMessage, onBook }: ColumnActionsProps) {
  return (
    <View className="flex-row gap-2">
      {caregivers.map(({ profile, match }) => (
        <View key={profile.userId} className="flex-1 gap-2">
          <Button
            variant="secondary"
            size="compact"
            label={compareText.message}
            accessibilityLabel={compareText.messageCaregiver(profile.displayName)}
            onPress={() => onMessage(profile)}
          />
          <Button
            size="compact"
            label={searchText.results.book}
            accessibilityLabel={searchText.results.bookCaregiver(profile.displayName)}
            disabledReason={match.error && compareText.unavailable}
            onPress={() => onBook(profile.userId)}
          />
        </View>
      ))}
    </View>
  );
}
