import { useIsMutating, useMutation } from '@tanstack/react-query';

import { getErrorCode } from '../../../domain/errors';
import { accountText } from '../../i18n/account';
import { callAction } from '../../services/actions';
import { signOut } from '../../store/account/signOut';
import { useAppDispatch } from '../../store/hooks';
import { useToast } from '../useToast';

const DELETION_MUTATION_KEY = ['deleteAccount'];

async function requestDeletion(): Promise<void> {
  try {
    await callAction('accounts.deleteAccount', {});
  } catch (error) {
    const isAlreadyDeleted = getErrorCode(error) === 'accountMissing';
    if (!isAlreadyDeleted) throw error;
  }
}

/** Deletes the account and signs out. It continues after its screen unmounts with the profile. */
export function useDeleteAccount() {
  const dispatch = useAppDispatch();
  const { showToast, showError } = useToast();

  return useMutation({
    mutationKey: DELETION_MUTATION_KEY,
    async mutationFn() {
      await requestDeletion();
      await dispatch(signOut());
    },
    onSuccess: () => showToast({ text: accountText.deletion.done }),
    onError: showError,
  });
}

export function useIsDeletingAccount(): boolean {
  return useIsMutating({ mutationKey: DELETION_MUTATION_KEY }) > 0;
}
