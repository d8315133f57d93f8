import { MAX_FAVORITE_COUNT } from '../../../domain/search/favorite';
import { searchText } from '../../i18n/search';
import { addFavorite, createFavoritesSource, removeFavorite } from '../../services/favorites';
import { useUserId } from '../useCurrentUser';
import { useListener } from '../useListener';
import { useToast } from '../useToast';

/** The owner's favorite caregivers. A toggle shows at once, and is undone if the server refuses it. */
export function useFavorites() {
  const ownerId = useUserId();
  const { showToast, showError } = useToast();
  const { data: favorites = [] } = useListener(createFavoritesSource(ownerId));
  const favoriteIds = favorites.map((favorite) => favorite.caregiverId);

  function toggleFavorite(caregiverId: string): void {
    if (favoriteIds.includes(caregiverId)) {
      removeFavorite({ ownerId, caregiverId }).catch(showError);
    } else if (favoriteIds.length < MAX_FAVORITE_COUNT) {
      addFavorite({ ownerId, caregiverId }).catch(showError);
    } else {
      showToast({ text: searchText.favorite.limitReached(MAX_FAVORITE_COUNT), tone: 'danger' });
    }
  }

  return { favoriteIds, toggleFavorite };
}
