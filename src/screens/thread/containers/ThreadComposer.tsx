import type { Ref } from 'react';
import { View, type TextInput } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { IconButton } from '../../../components/ui/IconButton';
import { ErrorNotice, Notice } from '../../../components/ui/Notice';
import { useComposer } from '../../../hooks/chat/useComposer';
import { chatText } from '../../../i18n/chat';
import { commonText } from '../../../i18n/common';
import { usePalette } from '../../../theme/theme';
import { AttachmentTray } from '../components/AttachmentTray';
import { MessageInput } from '../components/MessageInput';

const { composer: text } = chatText;

export function ThreadComposer({
  threadId,
  inputRef,
}: {
  threadId: string;
  inputRef: Ref<TextInput>;
}) {
  const composer = useComposer(threadId);
  const palette = usePalette();
  const inputLabel = composer.photos.length > 0 ? text.caption : text.message;

  return (
    <>
      <ErrorNotice error={composer.error} />
      {composer.excessLength > 0 && (
        <Notice tone="danger" icon="alert-circle" text={text.tooLong(composer.excessLength)} />
      )}
      <AttachmentTray
        photos={composer.photos}
        isPicking={composer.isPicking}
        onRemove={composer.detachPhoto}
      />
      {composer.isAtPhotoLimit && (
        <AppText variant="detail" color="secondary">
          {text.photoLimit}
        </AppText>
      )}

      <View className="-ml-3 -mr-1 flex-row items-end">
        <IconButton
          icon="images-outline"
          color="brand"
          label={text.choosePhotos}
          disabled={!composer.canAttach}
          onPress={() => composer.attachPhotos('library')}
        />
        <IconButton
          icon="camera-outline"
          color="brand"
          label={commonText.photo.take}
          disabled={!composer.canAttach}
          onPress={() => composer.attachPhotos('camera')}
        />
        <MessageInput
          ref={inputRef}
          aria-label={inputLabel}
          placeholder={inputLabel}
          placeholderTextColor={palette.secondary}
          value={composer.text}
          onChangeText={composer.changeText}
          onEnter={composer.sendContent}
          className="ml-1 mr-2 max-h-32 min-h-11 min-w-0 flex-1 rounded-[22px] border border-field-border bg-page px-4 py-2.5 font-regular text-[16px] text-primary placeholder-shown:text-primary"
        />
        <IconButton
          variant="filled"
          icon="send"
          label={text.send}
          disabled={!composer.canSend}
          onPress={composer.sendContent}
        />
      </View>
    </>
  );
}
