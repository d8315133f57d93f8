import type { AppThunk } from '../createStore';
import { photoTargetChanged, type PhotoTarget } from './slice';

/** Writes at once, because Android pauses redux-persist's timer when the picker covers the app. */
export function savePhotoTarget(target: PhotoTarget | null): AppThunk {
  return (dispatch, _getState, { flushStorage }) => {
    dispatch(photoTargetChanged(target));
    // Not awaited: a browser opens its file dialog only in direct response to a tap.
    void flushStorage();
  };
}
