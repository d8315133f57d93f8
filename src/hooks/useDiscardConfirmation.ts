import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { commonText } from '../i18n/common';
import { useConfirm } from './useConfirm';

/** Asks before the user leaves unsaved changes. Call `allowLeaving` after a save, then navigate. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const confirmation = { ...commonText.discard, isDestructive: true };
    if (isLeavingAllowed.current || (await requestConfirmation(confirmation))) {
      navigation.dispatch(data.action);
    }
  });

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
