import { buildDogCard } from '../../../domain/chat/message';
import type { Dog } from '../../../domain/dog';
import type { Party } from '../../../domain/party';
import { createDogsSource } from '../../services/dogs';
import { useUserId } from '../useCurrentUser';
import { useListener } from '../useListener';
import { useToast } from '../useToast';
import { useSendMessage } from './useSendMessage';

/** The dogs whose care notes the user can send to a thread. Only its owner side has any. */
export function useDogSharing(threadId: string, party: Party) {
  const userId = useUserId();
  const { data: dogs = [] } = useListener(party === 'owner' ? createDogsSource(userId) : null);
  const sendMessage = useSendMessage(threadId);
  const { showError } = useToast();

  function shareDog(dog: Dog): void {
    sendMessage({ dogCard: buildDogCard(dog) }).catch(showError);
  }

  return { dogs, shareDog };
}
