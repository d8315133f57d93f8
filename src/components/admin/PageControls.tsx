import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { adminText } from '../../i18n/admin';

interface PageControlsProps {
  pageIndex: number;
  hasNextPage: boolean;
  onPrevious: () => void;
  onNext: () => void;
}

export function PageControls({ pageIndex, hasNextPage, onPrevious, onNext }: PageControlsProps) {
  if (pageIndex === 0 && !hasNextPage) return null;
  return (
    <View className="flex-row items-center justify-center gap-4">
      <IconButton
        variant="floating"
        icon="chevron-back"
        label={adminText.previousPage}
        disabled={pageIndex === 0}
        onPress={onPrevious}
      />
      <AppText variant="smallStrong">{adminText.pageNumber(pageIndex + 1)}</AppText>
      <IconButton
        variant="floating"
        icon="chevron-forward"
        label={adminText.nextPage}
        disabled={!hasNextPage}
        onPress={onNext}
      />
    </View>
  );
}
