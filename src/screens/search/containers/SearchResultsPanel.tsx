import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Schedule } from '../../../../domain/schedule';
import { clearFilters } from '../../../../domain/search/filters';
import type { SearchSuggestion } from '../../../../domain/search/search';
import { useCareQuery } from '../../../hooks/search/useCareQuery';
import { useSearchLocation } from '../../../hooks/search/useSearchLocation';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { searchUpdated, type SearchState } from '../../../store/search/slice';
import { FilterBar } from '../components/FilterBar';
import { FilterSheet } from '../components/FilterSheet';
import { ResultList } from '../components/ResultList';
import { ResultListFallback } from '../components/ResultListFallback';
import { ResultMap } from '../components/ResultMap';
import { SortSheet } from '../components/SortSheet';
import { SearchNotices } from './SearchNotices';
import { useAreaSearch } from './useAreaSearch';
import { useResultRenderer } from './useResultRenderer';
import { useSearchResults } from './useSearchResults';

/** In a shorter window, the filter bar and a card together would leave no map to see. */
const MIN_HEIGHT_FOR_MAP_FILTERS = 640;

interface SearchResultsPanelProps {
  schedule: Schedule;
  onEditDraft: () => void;
  onEditLocation: () => void;
}

export function SearchResultsPanel({
  schedule,
  onEditDraft,
  onEditLocation,
}: SearchResultsPanelProps) {
  const dispatch = useAppDispatch();
  const isWide = useIsWideLayout();
  const windowHeight = useWindowDimensions().height;
  const { radiusKm, filters, sort, view } = useAppSelector((state) => state.search);
  const { location } = useSearchLocation();
  const careQuery = useCareQuery();
  const search = useSearchResults(careQuery && { ...careQuery, radiusKm, filters, sort });
  const { searchArea, isLocatingArea } = useAreaSearch();
  const renderResult = useResultRenderer(schedule);
  const [openSheet, setOpenSheet] = useState<'filters' | 'sort' | null>(null);

  const showFilterBar = isWide || view === 'list' || windowHeight >= MIN_HEIGHT_FOR_MAP_FILTERS;
  const closeSheet = () => setOpenSheet(null);
  const updateSearch = (changes: Partial<SearchState>) => dispatch(searchUpdated(changes));

  function applySuggestion(suggestion: SearchSuggestion) {
    updateSearch({
      radiusKm: suggestion.radiusKm,
      filters: clearFilters(filters, suggestion.clearedFilters),
    });
  }

  const notices = <SearchNotices onEditDraft={onEditDraft} />;
  const list = search.data?.results.length ? (
    <ResultList
      page={search.data}
      search={search}
      radiusKm={radiusKm}
      sort={sort}
      notices={notices}
      renderResult={renderResult}
      onEditSort={() => setOpenSheet('sort')}
    />
  ) : (
    <ResultListFallback
      search={search}
      radiusKm={radiusKm}
      notices={notices}
      onApplySuggestion={applySuggestion}
      onEditDraft={onEditDraft}
      onEditLocation={onEditLocation}
    />
  );

  return (
    <>
      {showFilterBar && (
        <FilterBar
          service={schedule.service}
          filters={filters}
          onChange={(changedFilters) => updateSearch({ filters: changedFilters })}
          onOpenPanel={() => setOpenSheet('filters')}
        />
      )}
      <View className="flex-1 flex-row">
        {(isWide || view === 'list') && (
          <View className={isWide ? 'w-[440px]' : 'flex-1'}>{list}</View>
        )}
        {(isWide || view === 'map') && (
          <ResultMap
            search={search}
            location={location}
            radiusKm={radiusKm}
            isLocatingArea={isLocatingArea}
            renderResult={renderResult}
            onSearchArea={searchArea}
            onShowList={isWide ? null : () => updateSearch({ view: 'list' })}
            className={`border-border ${isWide ? 'mb-5 mr-5 rounded-2xl border' : 'border-t'}`}
          />
        )}
      </View>

      {openSheet === 'filters' && (
        <FilterSheet
          service={schedule.service}
          filters={filters}
          radiusKm={radiusKm}
          resultCount={search.data?.totalCount}
          onChange={updateSearch}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'sort' && (
        <SortSheet
          value={sort}
          onChange={(value) => updateSearch({ sort: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
