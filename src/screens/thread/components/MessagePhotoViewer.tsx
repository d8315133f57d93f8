import { useState } from 'react';

import { PhotoViewer } from '../../../components/photos/PhotoViewer';
import { chatText } from '../../../i18n/chat';
import { formatDateTime } from '../../../i18n/format';
import type { DisplayMessage } from '../../../store/chat/selectors';

interface MessagePhotoViewerProps {
  messages: DisplayMessage[];
  initialMessageId: string;
  counterpartName: string;
  onClose: () => void;
}

function listPhotos(messages: DisplayMessage[], counterpartName: string) {
  return messages.flatMap(({ id, photo, body, status, sentAt }) => {
    if (!photo) return [];
    const senderName = status === null ? counterpartName : chatText.you;
    return [{ ...photo, id, title: `${senderName} · ${formatDateTime(sentAt)}`, caption: body }];
  });
}

export function MessagePhotoViewer(props: MessagePhotoViewerProps) {
  const { messages, initialMessageId, counterpartName, onClose } = props;
  // A copy of the list, so that a page that loads meanwhile does not shift the photo being viewed.
  const [photos] = useState(() => listPhotos(messages, counterpartName));
  const initialIndex = photos.findIndex(({ id }) => id === initialMessageId);
  return <PhotoViewer photos={photos} initialIndex={initialIndex} onClose={onClose} />;
}
