import { useWindowDimensions, View } from 'react-native';

import { isStay, type Service } from '../../../../domain/schedule';
import { Chip } from '../../../components/ui/Chip';
import { searchText } from '../../../i18n/search';

/** In a narrower window, the two badges fit on one line only without their icons. */
const MIN_WIDTH_FOR_ICONS = 375;

export function ResultBadges({ service }: { service: Service }) {
  const showIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const { verified, atHome } = searchText.results;
  return (
    <View className="mt-1 flex-row flex-wrap gap-1">
      <Chip tone="brand" icon={showIcons ? 'shield-checkmark' : undefined} label={verified} />
      {isStay(service) && <Chip icon={showIcons ? 'home' : undefined} label={atHome} />}
    </View>
  );
}
