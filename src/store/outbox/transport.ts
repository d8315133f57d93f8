import { MINUTE_MS } from '../../../domain/time';
import { callAction } from '../../services/actions';
import { deliverMessage } from '../../services/chat/messageDelivery';
import { assertOnline } from '../../services/connectivity';
import { getDatabase } from '../../services/firestore';
import { uploadMedia } from '../../services/media';
import { raceTimeout } from '../../services/timeout';
import { deliverServicePayload } from '../../services/tracking/servicePayloads';
import type { OutboxTransport } from './types';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

export function createOutboxTransport(userId: string): OutboxTransport {
  return {
    uploadPhoto(itemId, file) {
      const upload = uploadMedia(file, { userId, directory: 'photos', fileId: itemId });
      return raceTimeout(upload, UPLOAD_TIMEOUT_MS);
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
