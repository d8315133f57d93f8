import { useState } from 'react';

import { LIMITS } from '../../../domain/limits';
import type { PhotoSource, PreparedPhoto } from '../../services/photoPicker';
import {
  composerCleared,
  draftChanged,
  draftExtended,
  photoDetached,
  photosAttached,
} from '../../store/chat/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { usePhotoPicker } from '../usePhotoPicker';
import { useSendMessage } from './useSendMessage';

const MAX_ATTACHED_PHOTOS = 10;
const NO_PHOTOS: PreparedPhoto[] = [];

/** The unsent text and photos of a thread, and the actions on them. */
export function useComposer(threadId: string) {
  const dispatch = useAppDispatch();
  const text = useAppSelector((state) => state.chat.drafts[threadId] ?? '');
  const photos = useAppSelector((state) => state.chat.attachments[threadId] ?? NO_PHOTOS);
  const sendMessage = useSendMessage(threadId);
  const { pickPhotos } = usePhotoPicker({ threadId });
  const [isPicking, setIsPicking] = useState(false);
  // Sending waits for this, or a later text could overtake the photos.
  const [isStoringPhotos, setIsStoringPhotos] = useState(false);
  const [error, setError] = useState<unknown>(null);

  const body = text.trim();
  const excessLength = Math.max(0, body.length - LIMITS.messageLength);
  const hasContent = body !== '' || photos.length > 0;
  const canSend = hasContent && excessLength === 0 && !isStoringPhotos;
  const isAtPhotoLimit = photos.length >= MAX_ATTACHED_PHOTOS;

  async function attachPhotos(source: PhotoSource): Promise<void> {
    setIsPicking(true);
    const pickedPhotos = await pickPhotos(source, MAX_ATTACHED_PHOTOS - photos.length);
    dispatch(photosAttached({ threadId, photos: pickedPhotos }));
    setIsPicking(false);
  }

  /** The text is the caption of the last photo. What the device fails to store is put back. */
  async function sendContent(): Promise<void> {
    if (!canSend) return;
    dispatch(composerCleared(threadId));
    setError(null);
    setIsStoringPhotos(photos.length > 0);

    let storedPhotoCount = 0;
    try {
      for (const photo of photos.slice(0, -1)) {
        await sendMessage({ photo });
        storedPhotoCount += 1;
      }
      await sendMessage({ body, photo: photos.at(-1) });
    } catch (storageError) {
      dispatch(photosAttached({ threadId, photos: photos.slice(storedPhotoCount) }));
      dispatch(draftExtended({ threadId, text }));
      setError(storageError);
    }
    setIsStoringPhotos(false);
  }

  return {
    text,
    photos,
    error,
    excessLength,
    isPicking,
    canSend,
    isAtPhotoLimit,
    canAttach: !isAtPhotoLimit && !isPicking,
    attachPhotos,
    sendContent,
    changeText: (value: string) => dispatch(draftChanged({ threadId, text: value })),
    detachPhoto: (index: number) => dispatch(photoDetached({ threadId, index })),
  };
}
