import type { SearchSuggestion } from '../../../../domain/search/search';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { LinkRow } from '../../../components/ui/LinkRow';
import { searchText } from '../../../i18n/search';

const text = searchText.empty;

function describeSuggestion(
  { radiusKm, clearedFilters, resultCount }: SearchSuggestion,
  currentRadiusKm: number,
) {
  const [filterName] = clearedFilters;
  if (!filterName) {
    return { title: text.widerRadius(resultCount, radiusKm), subtitle: text.widenRadius };
  }
  if (clearedFilters.length > 1 || radiusKm !== currentRadiusKm) {
    return { title: text.withoutFilters(resultCount, radiusKm), subtitle: text.removeFilters };
  }
  return {
    title: text.withoutFilter(resultCount),
    subtitle: text.removeFilter(searchText.filters.labels[filterName]),
  };
}

interface NoResultsStateProps {
  suggestions: SearchSuggestion[];
  radiusKm: number;
  onApplySuggestion: (suggestion: SearchSuggestion) => void;
  onEditDraft: () => void;
  onEditLocation: () => void;
}

export function NoResultsState({
  suggestions,
  radiusKm,
  onApplySuggestion,
  onEditDraft,
  onEditLocation,
}: NoResultsStateProps) {
  const hasSuggestions = suggestions.length > 0;
  return (
    <EmptyState
      icon="search"
      title={text.title}
      text={hasSuggestions ? text.withSuggestions : text.withoutSuggestions}
    >
      {suggestions.map((suggestion) => (
        <LinkRow
          key={suggestion.clearedFilters.join()}
          icon={suggestion.clearedFilters.length > 0 ? 'options' : 'expand'}
          {...describeSuggestion(suggestion, radiusKm)}
          onPress={() => onApplySuggestion(suggestion)}
        />
      ))}
      <Button
        variant={hasSuggestions ? 'secondary' : 'primary'}
        label={text.changeDates}
        onPress={onEditDraft}
      />
      <Button variant="text" size="compact" label={text.changeLocation} onPress={onEditLocation} />
    </EmptyState>
  );
}
