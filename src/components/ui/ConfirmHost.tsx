import { useCallback, useState, type PropsWithChildren } from 'react';

import { ConfirmContext, type Confirmation } from '../../hooks/useConfirm';
import { commonText } from '../../i18n/common';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmHost({ children }: PropsWithChildren) {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  const requestConfirmation = useCallback(
    (confirmation: Confirmation) =>
      new Promise<boolean>((resolve) => setPending({ ...confirmation, resolve })),
    [],
  );

  function resolveConfirmation(isConfirmed: boolean) {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {pending && (
        <Sheet title={pending.title} onClose={() => resolveConfirmation(false)}>
          <AppText color="secondary">{pending.message}</AppText>
          <Button
            variant={pending.isDestructive ? 'danger' : 'primary'}
            label={pending.confirmLabel}
            onPress={() => resolveConfirmation(true)}
          />
          <Button
            variant="secondary"
            label={pending.cancelLabel ?? commonText.cancel}
            onPress={() => resolveConfirmation(false)}
          />
        </Sheet>
      )}
    </ConfirmContext>
  );
}
