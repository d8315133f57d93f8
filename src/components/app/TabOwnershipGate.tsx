import { reloadAppAsync } from 'expo';
import { useEffect, useState, type PropsWithChildren } from 'react';
import type { Persistor } from 'redux-persist';

import { tabOwnershipText } from '../../i18n/tabOwnership';
import { claimStorage } from '../../services/tabOwnership';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FullScreenMessage } from './FullScreenMessage';

/** Runs the app only in the newest browser tab, because two would overwrite each other's outbox. */
export function TabOwnershipGate({
  persistor,
  children,
}: PropsWithChildren<{ persistor: Persistor }>) {
  const [ownsStorage, setOwnsStorage] = useState(true);

  useEffect(
    () =>
      claimStorage(() => {
        persistor.pause();
        setOwnsStorage(false);
      }),
    [persistor],
  );

  if (ownsStorage) return children;
  return (
    <FullScreenMessage>
      <EmptyState icon="browsers" title={tabOwnershipText.title} text={tabOwnershipText.message}>
        <Button label={tabOwnershipText.reclaim} onPress={reloadAppAsync} />
      </EmptyState>
    </FullScreenMessage>
  );
}
