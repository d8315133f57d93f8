import { useNavigation } from '@react-navigation/native';

import { buildThreadId } from '../../../domain/chat/thread';
import type { PartyIds, PublicIdentity } from '../../../domain/party';
import { counterpartSaved } from '../../store/chat/slice';
import { useAppDispatch } from '../../store/hooks';

/** Returns a function that opens a pair's thread. It needs no connection, even for a new thread. */
export function useOpenThread() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  return function openThread(partyIds: PartyIds, counterpart: PublicIdentity): void {
    const threadId = buildThreadId(partyIds);
    dispatch(counterpartSaved({ threadId, counterpart }));
    navigation.navigate('Thread', { threadId }, { pop: true });
  };
}
