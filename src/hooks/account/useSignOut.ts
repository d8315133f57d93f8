import { useMutation } from '@tanstack/react-query';

import { accountText } from '../../i18n/account';
import { reportUnexpectedError } from '../../services/crashReports';
import { countUnsentPoints } from '../../services/tracking/signOut';
import { signOut } from '../../store/account/signOut';
import { useAppStore } from '../../store/hooks';
import { selectOutboxItems } from '../../store/outbox/slice';
import { useConfirm, type Confirmation } from '../useConfirm';
import { useToast } from '../useToast';

function buildConfirmation(unsentItemCount: number, unsentPointCount: number): Confirmation {
  const text = accountText.signOut;
  if (unsentItemCount + unsentPointCount === 0) {
    return { title: text.title, message: text.message, confirmLabel: text.confirmLabel };
  }
  return {
    title: text.unsentTitle,
    message: text.unsentMessage(unsentItemCount, unsentPointCount),
    confirmLabel: text.unsentConfirmLabel,
    isDestructive: true,
  };
}

export function useSignOut() {
  const store = useAppStore();
  const requestConfirmation = useConfirm();
  const { showError } = useToast();
  const mutation = useMutation({ mutationFn: () => store.dispatch(signOut()), onError: showError });

  async function confirmAndSignOut(): Promise<void> {
    const unsentPointCount = (await countUnsentPoints().catch(reportUnexpectedError)) ?? 0;
    const unsentItemCount = selectOutboxItems(store.getState()).length;
    const isSharingLocation = store.getState().tracking.sharing.targets.length > 0;

    const confirmation = buildConfirmation(unsentItemCount, unsentPointCount);
    if (isSharingLocation) confirmation.message += ` ${accountText.signOut.sharingWarning}`;
    if (await requestConfirmation(confirmation)) mutation.mutate();
  }

  return { confirmAndSignOut, isSigningOut: mutation.isPending };
}
