import { View } from 'react-native';

import { OutboxImage } from '../../../components/photos/OutboxImage';
import { Chip } from '../../../components/ui/Chip';
import { MediaImage } from '../../../components/ui/MediaImage';
import { Touchable } from '../../../components/ui/Touchable';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { chatText } from '../../../i18n/chat';
import type { DisplayMessage } from '../../../store/chat/selectors';

// A panorama or a long screenshot is cropped here, and shown whole in the viewer.
const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;

interface MessagePhotoProps {
  message: DisplayMessage;
  onOpen: () => void;
}

export function MessagePhoto({ message, onOpen }: MessagePhotoProps) {
  const isOnline = useIsOnline();
  const { id, photo, hasLocalPhoto, status } = message;
  if (!photo) return null;

  const aspectRatio = Math.min(
    Math.max(photo.width / photo.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  const imageProps = { className: 'w-full rounded-xl', style: { aspectRatio } };

  return (
    <Touchable
      aria-label={photo.url ? chatText.message.openPhoto : chatText.message.queuedPhoto}
      disabled={!photo.url}
      onPress={onOpen}
    >
      {hasLocalPhoto ? (
        <OutboxImage itemId={id} {...imageProps} />
      ) : (
        <MediaImage url={photo.url} {...imageProps} />
      )}
      {status === 'queued' && (
        <View className="absolute left-2 top-2">
          <Chip
            icon={isOnline ? 'cloud-upload-outline' : 'time-outline'}
            label={isOnline ? chatText.message.sendingPhoto : chatText.status.queued}
          />
        </View>
      )}
    </Touchable>
  );
}
