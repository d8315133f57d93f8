import { View } from 'react-native';

import { SEARCH_SORTS, type SearchSort } from '../../../../domain/search/order';
import { AppText } from '../../../components/ui/AppText';
import { PressableCard } from '../../../components/ui/Card';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Sheet } from '../../../components/ui/Sheet';
import { searchText } from '../../../i18n/search';

const text = searchText.sort;

const SORT_ICONS: Record<SearchSort, IconName> = {
  distance: 'location',
  price: 'pricetag',
  rating: 'star',
};

interface SortSheetProps {
  value: SearchSort;
  onChange: (sort: SearchSort) => void;
  onClose: () => void;
}

export function SortSheet({ value, onChange, onClose }: SortSheetProps) {
  return (
    <Sheet title={text.title} onClose={onClose}>
      <View role="radiogroup" aria-label={text.title} className="gap-2">
        {SEARCH_SORTS.map((sort) => (
          <PressableCard
            key={sort}
            role="radio"
            label={text.options[sort]}
            aria-checked={sort === value}
            isSelected={sort === value}
            onPress={() => {
              onChange(sort);
              onClose();
            }}
            className="flex-row items-center gap-3"
          >
            <Icon name={SORT_ICONS[sort]} color="brand" />
            <AppText variant="bodyStrong" className="flex-1">
              {text.options[sort]}
            </AppText>
            {sort === value && <Icon name="checkmark-circle" color="brand" />}
          </PressableCard>
        ))}
      </View>
    </Sheet>
  );
}
