import { onDocumentUpdated } from 'firebase-functions/firestore';

import type { ServerContext } from '../core/context';
import { refreshCareCards } from './careCards';

export function createBookingTriggers(getContext: () => ServerContext) {
  return {
    onDogUpdated: onDocumentUpdated({ document: 'dogs/{dogId}', retry: true }, ({ params }) =>
      refreshCareCards(getContext(), params.dogId),
    ),
  };
}
