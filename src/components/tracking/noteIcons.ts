import type { NoteKind } from '../../../domain/tracking/feed';
import type { IconName } from '../ui/Icon';

export const NOTE_ICONS: Record<NoteKind, IconName> = {
  pee: 'rainy',
  poop: 'leaf',
  water: 'water',
  food: 'restaurant',
  medication: 'medkit',
};
