import { View } from 'react-native';

import type { SearchResult } from '../../../../domain/search/match';
import type { ResultCluster } from '../../../../domain/search/pins';
import { Pill } from '../../../components/ui/Pill';
import { searchText } from '../../../i18n/search';

interface NextInClusterButtonProps {
  cluster: ResultCluster;
  current: SearchResult;
  onSelect: (caregiverId: string) => void;
}

/** Steps through the caregivers who share a marker. Renders nothing for a marker of one. */
export function NextInClusterButton({ cluster, current, onSelect }: NextInClusterButtonProps) {
  if (cluster.length === 1) return null;

  const index = cluster.indexOf(current);
  const next = cluster[index + 1] ?? cluster[0];
  return (
    <View className="self-end">
      <Pill
        icon="people"
        label={searchText.map.nextAtPin(index + 1, cluster.length)}
        onPress={() => onSelect(next.caregiver.caregiverId)}
      />
    </View>
  );
}
