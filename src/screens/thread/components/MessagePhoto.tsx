import { View } from 'react-native';

import { PhotoImage } from '../../../components/photos/PhotoImage';
import { Chip } from '../../../components/ui/Chip';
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
  const { photo, status } = message;
  if (!photo) return null;

  const aspectRatio = Math.min(
    Math.max(photo.width / photo.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );

  return (
    <Touchable aria-label={chatText.message.openPhoto} onPress={onOpen}>
      <PhotoImage photo={photo} className="w-full rounded-xl" style={{ aspectRatio }} />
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
