import type { DefaultValues } from 'react-hook-form';

import { profileSchema, type ProfileValues } from '../../../domain/contract/accounts';
import { getErrorCode, type ErrorCode } from '../../../domain/errors';
import { describeError } from '../../i18n/errors';
import { useToast } from '../useToast';
import { useZodForm } from '../useZodForm';

const FIELD_BY_ERROR_CODE: Partial<Record<ErrorCode, keyof ProfileValues>> = {
  nameLocked: 'name',
  addressLocked: 'home',
  outsideServiceArea: 'home',
  boroughMismatch: 'home',
};

export type ProfileForm = ReturnType<typeof useProfileForm>['form'];

export function useProfileForm(defaultValues: DefaultValues<ProfileValues>) {
  const form = useZodForm<ProfileValues, ProfileValues>(profileSchema, defaultValues);
  const { showError } = useToast();

  /** Also shows a toast, because the refused field may be scrolled out of view. */
  function showSaveError(error: unknown): void {
    const fieldName = FIELD_BY_ERROR_CODE[getErrorCode(error)];
    if (fieldName) form.setError(fieldName, { message: describeError(error) });
    showError(error);
  }

  return { form, showSaveError };
}
