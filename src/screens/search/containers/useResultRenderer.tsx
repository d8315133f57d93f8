import { useNavigation } from '@react-navigation/native';

import type { Schedule } from '../../../../domain/schedule';
import type { CaregiverSummary } from '../../../../domain/search/card';
import { MAX_COMPARED_COUNT } from '../../../../domain/search/comparison';
import { useFavorites } from '../../../hooks/search/useFavorites';
import { useToast } from '../../../hooks/useToast';
import { searchText } from '../../../i18n/search';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { searchUpdated } from '../../../store/search/slice';
import { ResultCard } from '../components/ResultCard';
import type { RenderResult } from '../components/types';

/** Returns the function that draws a result with its actions, for the list and the map alike. */
export function useResultRenderer(schedule: Schedule): RenderResult {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const candidates = useAppSelector((state) => state.search.candidates);
  const { favoriteIds, toggleFavorite } = useFavorites();
  const { showToast } = useToast();

  function toggleCandidate({ caregiverId, displayName, photoUrl }: CaregiverSummary) {
    const others = candidates.filter((candidate) => candidate.caregiverId !== caregiverId);
    if (others.length < candidates.length) {
      dispatch(searchUpdated({ candidates: others }));
    } else if (others.length < MAX_COMPARED_COUNT) {
      dispatch(searchUpdated({ candidates: [...others, { caregiverId, displayName, photoUrl }] }));
    } else {
      showToast({
        text: searchText.comparisonBar.limitReached(MAX_COMPARED_COUNT),
        tone: 'danger',
      });
    }
  }

  return function renderResult(result, size) {
    const { caregiverId } = result.caregiver;
    return (
      <ResultCard
        result={result}
        schedule={schedule}
        size={size}
        isFavorite={favoriteIds.includes(caregiverId)}
        isCompared={candidates.some((candidate) => candidate.caregiverId === caregiverId)}
        onOpen={() => navigation.navigate('Caregiver', { caregiverId })}
        onBook={() => navigation.navigate('BookingSummary', { caregiverId })}
        onToggleFavorite={() => toggleFavorite(caregiverId)}
        onToggleCompared={() => toggleCandidate(result.caregiver)}
      />
    );
  };
}
