import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { searchText } from '../../../i18n/search';
import type { ResultsView } from '../../../store/search/slice';

const VIEWS = ['list', 'map'] as const;
/** At the default font scale. In a narrower window, the icons would truncate the title. */
const MIN_WIDTH_FOR_ICONS = 300;

interface ViewSwitchProps {
  value: ResultsView;
  onChange: (view: ResultsView) => void;
}

export function ViewSwitch({ value, onChange }: ViewSwitchProps) {
  const { width, fontScale } = useWindowDimensions();
  const showIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  return (
    <View
      role="tablist"
      aria-label={searchText.views.label}
      className="flex-row rounded-full bg-header-control"
    >
      {VIEWS.map((view) => {
        const isSelected = view === value;
        const color = isSelected ? 'header' : 'on-header';
        return (
          <Touchable
            key={view}
            role="tab"
            aria-label={searchText.views[view]}
            aria-selected={isSelected}
            onPress={() => onChange(view)}
            className="p-1"
          >
            <View
              className={`min-h-9 flex-row items-center gap-1.5 rounded-full px-2.5 ${isSelected ? 'bg-on-header' : 'bg-header-control'}`}
            >
              {showIcons && <Icon name={view} size={16} color={color} />}
              <AppText variant="smallStrong" color={color} maxFontSizeMultiplier={1.3}>
                {searchText.views[view]}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
