import { ScrollView, View } from 'react-native';

import { LocalImage } from '../../../components/photos/LocalImage';
import { Icon } from '../../../components/ui/Icon';
import { Spinner } from '../../../components/ui/Spinner';
import { Touchable } from '../../../components/ui/Touchable';
import { chatText } from '../../../i18n/chat';
import type { PreparedPhoto } from '../../../services/photoPicker';

interface AttachmentTrayProps {
  photos: PreparedPhoto[];
  isPicking: boolean;
  onRemove: (index: number) => void;
}

/** The preview of the photos that the next send includes. */
export function AttachmentTray({ photos, isPicking, onRemove }: AttachmentTrayProps) {
  if (photos.length === 0 && !isPicking) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2">
      {photos.map(({ uri }, index) => (
        <View key={uri}>
          <LocalImage
            uri={uri}
            label={chatText.composer.attachedPhoto(index)}
            className="h-24 w-24 rounded-xl"
          />
          <Touchable
            aria-label={chatText.composer.removePhoto(index)}
            onPress={() => onRemove(index)}
            className="absolute right-0 top-0 h-11 w-11 items-end p-1"
          >
            <View className="rounded-full bg-scrim p-1">
              <Icon name="close" size={16} color="on-header" />
            </View>
          </Touchable>
        </View>
      ))}
      {isPicking && (
        <View className="h-24 w-24 items-center justify-center rounded-xl bg-muted">
          <Spinner />
        </View>
      )}
    </ScrollView>
  );
}
