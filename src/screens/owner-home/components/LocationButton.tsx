import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { searchText } from '../../../i18n/search';

export function LocationButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable
      aria-label={searchText.summary.editLocation(label)}
      onPress={() => onPress()}
      className="-mt-1 mb-1 min-h-11 flex-row items-center gap-2 rounded-full bg-header-control px-4"
    >
      <Icon name="location" size={18} color="on-header" />
      <AppText variant="smallStrong" color="on-header" numberOfLines={1} className="flex-1">
        {label}
      </AppText>
      <Icon name="chevron-down" size={18} color="on-header" />
    </Touchable>
  );
}
