import { View } from 'react-native';

import { MIN_COMPARED_COUNT } from '../../../../domain/search/comparison';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { UserThumbnail } from '../../../components/ui/Thumbnail';
import { formatList } from '../../../i18n/format';
import { searchText } from '../../../i18n/search';
import type { ComparisonCandidate } from '../../../store/search/slice';

const text = searchText.comparisonBar;

interface ComparisonBarProps {
  candidates: ComparisonCandidate[];
  onCompare: () => void;
  onClear: () => void;
}

export function ComparisonBar({ candidates, onCompare, onClear }: ComparisonBarProps) {
  const names = formatList(candidates.map((candidate) => candidate.displayName));
  return (
    <View className="w-full max-w-column flex-row items-center gap-2 self-center">
      <View accessible role="img" aria-label={names} className="flex-row pr-3">
        {candidates.map(({ caregiverId, photoUrl }) => (
          <View key={caregiverId} className="-mr-3 rounded-full border-2 border-card">
            <UserThumbnail url={photoUrl} size={34} />
          </View>
        ))}
      </View>
      {candidates.length < MIN_COMPARED_COUNT ? (
        <AppText variant="small" color="secondary" className="flex-1">
          {text.chooseAnother}
        </AppText>
      ) : (
        <Button
          size="compact"
          label={text.compare(candidates.length)}
          onPress={onCompare}
          className="flex-1"
        />
      )}
      <IconButton icon="close" label={text.clear} onPress={onClear} />
    </View>
  );
}
