import type { trackingActions } from '../../../domain/contract/tracking';
import type { Handlers } from '../core/handlers';
import { addNote, addPhoto, removeNote } from './feed';
import { addPoints } from './points';

export const trackingHandlers: Handlers<typeof trackingActions> = {
  'tracking.addPoints': addPoints,
  'tracking.addPhoto': addPhoto,
  'tracking.addNote': addNote,
  'tracking.removeNote': removeNote,
};
