import { View } from 'react-native';

import type { SearchResult } from '../../../../domain/search/match';
import type { ResultCluster } from '../../../../domain/search/pins';
import { Pill } from '../../../components/ui/Pill';
import { searchText } from '../../../i18n/search';

interface NextInGroupButtonProps {
  group: ResultCluster;
  current: SearchResult;
  onSelect: (caregiverId: string) => void;
}

/** Steps through the caregivers who share a marker. Renders nothing for a marker of one. */
export function NextInGroupButton({ group, current, onSelect }: NextInGroupButtonProps) {
  if (group.length === 1) return null;

  const index = group.indexOf(current);
  const next = group[index + 1] ?? group[0];
  return (
    <View className="self-end">
      <Pill
        icon="people"
        label={searchText.map.nextAtPin(index + 1, group.length)}
        onPress={() => onSelect(next.caregiver.caregiverId)}
      />
    </View>
  );
}
