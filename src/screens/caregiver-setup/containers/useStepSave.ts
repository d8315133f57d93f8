import { StackActions, useNavigation } from '@react-navigation/native';

import type { ActionInput, ActionName } from '../../../../domain/contract';
import { useActionMutation } from '../../../hooks/useActionMutation';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useIsUploadingPhoto } from '../../../hooks/usePhotoUpload';
import { useToast } from '../../../hooks/useToast';
import { setupText } from '../../../i18n/caregiverSetup';

/** Saves one step and returns to the checklist. Leaving with unsaved changes asks first. */
export function useStepSave<Name extends ActionName>(
  action: Name,
  hasUnsavedChanges: boolean,
  onSaved?: (input: ActionInput<Name>) => void,
) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const isUploading = useIsUploadingPhoto();
  const { allowLeaving } = useDiscardConfirmation(hasUnsavedChanges || isUploading);
  const { mutate, isPending } = useActionMutation(action, {
    onSuccess(_output, input) {
      onSaved?.(input);
      showToast({ text: setupText.saved });
      allowLeaving();
      if (navigation.isFocused()) navigation.dispatch(StackActions.popTo('CaregiverSetup'));
    },
  });

  return {
    saveStep: mutate,
    isSaving: isPending,
    /** For a long form, whose invalid field may be off screen. */
    reportInvalidForm: () => showToast({ text: setupText.invalidForm, tone: 'danger' }),
  };
}
