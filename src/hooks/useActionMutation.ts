import { useMutation, type UseMutationOptions } from '@tanstack/react-query';

import type { ActionInput, ActionName, ActionOutput } from '../../domain/contract';
import { callAction } from '../services/actions';
import { useToast } from './useToast';

type ActionMutationOptions<Name extends ActionName> = Pick<
  UseMutationOptions<ActionOutput<Name>, Error, ActionInput<Name>>,
  'onSuccess' | 'onError'
>;

/** Calls an action that changes something. A failure shows as a toast, unless `onError` is given. */
export function useActionMutation<Name extends ActionName>(
  action: Name,
  options: ActionMutationOptions<Name> = {},
) {
  const { showError } = useToast();
  return useMutation({
    mutationFn: (input: ActionInput<Name>) => callAction(action, input),
    onError: showError,
    ...options,
  });
}
