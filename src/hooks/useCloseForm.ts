import { CommonActions, useNavigation, type NavigationAction } from '@react-navigation/native';

import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useIsUploadingPhoto } from './usePhotoUpload';
import { useToast } from './useToast';

/** Guards a form's unsaved changes, and returns the function that closes it after a save. */
export function useCloseForm(
  hasUnsavedChanges: boolean,
  closeAction: NavigationAction = CommonActions.goBack(),
) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const isUploadingPhoto = useIsUploadingPhoto();
  const { allowLeaving } = useDiscardConfirmation(hasUnsavedChanges || isUploadingPhoto);

  return function closeForm(successMessage: string): void {
    showToast({ text: successMessage });
    allowLeaving();
    // The user may have left during a slow save.
    if (navigation.isFocused()) navigation.dispatch(closeAction);
  };
}
