import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { reportUnexpectedError } from '../../services/crashReports';
import { preparePhotos, recoverPickedPhotos } from '../../services/photoPicker';
import { photosAttached, photoTargetChanged } from '../../store/chat/slice';
import { useAppStore } from '../../store/hooks';
import { enqueueServicePhoto } from '../../store/tracking/thunks';
import { useToast } from '../useToast';

/** At launch, hands over the photos that were picked while Android had ended the app. */
export function usePhotoRecovery(): void {
  const { dispatch, getState } = useAppStore();
  const navigation = useNavigation();
  const { showError } = useToast();

  const recoverPhotos = useEffectEvent(async () => {
    const target = getState().chat.photoTarget;
    if (!target) return;
    dispatch(photoTargetChanged(null));

    const photos = await preparePhotos(await recoverPickedPhotos(), showError);
    if (photos.length === 0) return;

    if ('threadId' in target) {
      dispatch(photosAttached({ ...target, photos }));
      navigation.navigate('Thread', target, { pop: true });
      return;
    }
    for (const photo of photos) {
      await dispatch(enqueueServicePhoto(target.bookingId, photo)).catch(showError);
    }
  });

  useEffect(() => {
    recoverPhotos().catch(reportUnexpectedError);
  }, []);
}
