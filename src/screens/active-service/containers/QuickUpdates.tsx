import { View } from 'react-native';

import { NOTE_KINDS } from '../../../../domain/tracking/feed';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Section } from '../../../components/ui/Section';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker';
import { useToast } from '../../../hooks/useToast';
import { activeServiceText } from '../../../i18n/activeService';
import { commonText } from '../../../i18n/common';
import type { PhotoSource } from '../../../services/photoPicker';
import { useAppDispatch } from '../../../store/hooks';
import { enqueueServicePhoto } from '../../../store/tracking/thunks';
import { NoteButton } from './NoteButton';

const MAX_LIBRARY_PHOTOS = 6;

export function QuickUpdates({ bookingId }: { bookingId: string }) {
  const dispatch = useAppDispatch();
  const { pickPhotos, isPreparing } = usePhotoPicker({ bookingId });
  const { showToast, showError } = useToast();

  async function addPhotos(source: PhotoSource, limit: number) {
    const photos = await pickPhotos(source, limit);
    if (photos.length === 0) return;
    try {
      for (const photo of photos) await dispatch(enqueueServicePhoto(bookingId, photo));
      showToast({ text: activeServiceText.updates.photosAdded(photos.length) });
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Section title={activeServiceText.updates.title}>
      <View className="flex-row gap-2">
        <Button
          icon="camera"
          label={commonText.photo.take}
          isLoading={isPreparing}
          onPress={() => addPhotos('camera', 1)}
          className="flex-1"
        />
        <IconButton
          variant="square"
          icon="images"
          label={commonText.photo.choose}
          onPress={() => addPhotos('library', MAX_LIBRARY_PHOTOS)}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {NOTE_KINDS.map((kind) => (
          <NoteButton key={kind} bookingId={bookingId} kind={kind} />
        ))}
      </View>
    </Section>
  );
}
