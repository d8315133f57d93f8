import { StackActions } from '@react-navigation/native';

import type { ActionInput, ActionName } from '../../../../domain/contract';
import { useActionMutation } from '../../../hooks/useActionMutation';
import { useCloseForm } from '../../../hooks/useCloseForm';
import { setupText } from '../../../i18n/caregiverSetup';

/** Saves one step and returns to the checklist. Leaving with unsaved changes asks first. */
export function useStepSave<Name extends ActionName>(
  action: Name,
  hasUnsavedChanges: boolean,
  onSaved?: (input: ActionInput<Name>) => void,
) {
  const closeForm = useCloseForm(hasUnsavedChanges, StackActions.popTo('CaregiverSetup'));
  const { mutate, isPending } = useActionMutation(action, {
    onSuccess(_output, input) {
      onSaved?.(input);
      closeForm(setupText.saved);
    },
  });

  return { saveStep: mutate, isSaving: isPending };
}
