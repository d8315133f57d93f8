import { useMutation } from '@tanstack/react-query';

import { createBlockSource, saveBlock } from '../../services/chat/blocks';
import { useUserId } from '../useCurrentUser';
import { useListener } from '../useListener';
import { useToast } from '../useToast';

/** Whether the signed-in user has blocked `blockedId`. A block in the other direction is private. */
export function useBlock(blockedId: string) {
  const userId = useUserId();
  const { showError } = useToast();
  const { data: block } = useListener(createBlockSource(userId, blockedId));
  const { mutate } = useMutation({
    mutationFn: (isBlocked: boolean) => saveBlock(userId, blockedId, isBlocked),
    onError: showError,
  });

  return { isBlocked: Boolean(block), setIsBlocked: mutate };
}
