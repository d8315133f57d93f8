import { useMutation } from '@tanstack/react-query';

import { hasBlocked } from '../../../domain/chat/block';
import { saveBlock } from '../../services/chat/blocks';
import { createDocumentSource } from '../../services/listeners';
import { useUserId } from '../useCurrentUser';
import { useListener } from '../useListener';
import { useToast } from '../useToast';

/** Whether the signed-in user has blocked `blockedId`. A block in the other direction is private. */
export function useBlock(blockedId: string) {
  const userId = useUserId();
  const { showError } = useToast();
  const { data: blockList } = useListener(createDocumentSource('blocks', userId));
  const { mutate } = useMutation({
    mutationFn: (isBlocked: boolean) => saveBlock(userId, blockedId, isBlocked),
    onError: showError,
  });

  return { isBlocked: hasBlocked(blockList, blockedId), setIsBlocked: mutate };
}
