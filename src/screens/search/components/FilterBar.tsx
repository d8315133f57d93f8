import { ScrollView, View } from 'react-native';

import type { Service } from '../../../../domain/schedule';
import {
  getApplicableFilters,
  listActiveFilters,
  listToggleFilters,
  type SearchFilters,
} from '../../../../domain/search/filters';
import { Pill } from '../../../components/ui/Pill';
import { searchText } from '../../../i18n/search';

interface FilterBarProps {
  service: Service;
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
  onOpenPanel: () => void;
}

export function FilterBar({ service, filters, onChange, onOpenPanel }: FilterBarProps) {
  const activeCount = listActiveFilters(getApplicableFilters(filters, service)).length;
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className="flex-row gap-2 px-5 py-3">
          <Pill
            icon="options"
            label={searchText.filters.open(activeCount)}
            isSelected={activeCount > 0}
            onPress={onOpenPanel}
          />
          {listToggleFilters(service).map((name) => (
            <Pill
              key={name}
              role="checkbox"
              label={searchText.filters.labels[name]}
              isSelected={filters[name]}
              onPress={() => onChange({ ...filters, [name]: !filters[name] })}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
