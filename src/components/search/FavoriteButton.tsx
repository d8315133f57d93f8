import { useFavorites } from '../../hooks/search/useFavorites';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { HeartButton, type HeartButtonProps } from './HeartButton';

interface FavoriteButtonProps extends Pick<HeartButtonProps, 'variant'> {
  caregiverId: string;
}

/** A heart with its own listener. A list shares one `useFavorites` and draws `HeartButton`s. */
export function FavoriteButton({ caregiverId, variant }: FavoriteButtonProps) {
  const user = useCurrentUser();
  const { favoriteIds, toggleFavorite } = useFavorites();
  if (!user.roles.includes('owner') || user.id === caregiverId) return null;

  return (
    <HeartButton
      isFavorite={favoriteIds.includes(caregiverId)}
      variant={variant}
      onPress={() => toggleFavorite(caregiverId)}
    />
  );
}
