import type { ComponentProps } from 'react';

import { searchText } from '../../i18n/search';
import { IconButton } from '../ui/IconButton';

interface FavoriteButtonProps {
  isFavorite: boolean;
  onPress: () => void;
  /** Names the caregiver for screen readers, where a screen has several of these buttons. */
  displayName?: string;
  variant?: ComponentProps<typeof IconButton>['variant'];
}

export function FavoriteButton({ isFavorite, onPress, displayName, variant }: FavoriteButtonProps) {
  const { add, remove } = searchText.favorite;
  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      label={isFavorite ? remove(displayName) : add(displayName)}
      color={isFavorite && variant !== 'header' ? 'live' : undefined}
      variant={variant}
      onPress={onPress}
    />
  );
}
