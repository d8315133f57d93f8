import { callAction } from '../../services/actions';
import { deliverMessage } from '../../services/chat/messageDelivery';
import { assertOnline } from '../../services/connectivity';
import { getDatabase } from '../../services/firestore';
import { uploadMedia } from '../../services/media';
import { deliverServicePayload } from '../../services/tracking/servicePayloads';
import type { OutboxTransport } from './types';

export function createOutboxTransport(userId: string): OutboxTransport {
  return {
    uploadPhoto(itemId, file) {
      return uploadMedia(file, { userId, directory: 'photos', fileId: itemId });
    },

    async deliverPayload(itemId, payload, photo) {
      assertOnline();
      if (payload.kind !== 'message') return deliverServicePayload(itemId, payload, photo);
      return deliverMessage(
        { db: getDatabase(), callAction },
        { ...payload.message, id: itemId, photo },
      );
    },
  };
}
