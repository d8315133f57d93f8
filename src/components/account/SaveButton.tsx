import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useIsUploadingPhoto } from '../../hooks/usePhotoUpload';
import { useToast } from '../../hooks/useToast';
import { accountText } from '../../i18n/account';
import { commonText } from '../../i18n/common';
import { Button } from '../ui/Button';

const text = accountText.form;

interface SaveButtonProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  onSave: (values: Output) => unknown;
  isSaving: boolean;
  label?: string;
  disabledReason?: string | null;
}

/** Submits a form that has a PhotoField. It is disabled while the photo uploads. */
export function SaveButton<Input extends FieldValues, Output>({
  form,
  onSave,
  isSaving,
  label = commonText.save,
  disabledReason,
}: SaveButtonProps<Input, Output>) {
  const isUploadingPhoto = useIsUploadingPhoto();
  const { showToast } = useToast();

  // The invalid field may be scrolled out of view.
  const showInvalidToast = () => showToast({ tone: 'danger', text: text.invalid });

  return (
    <Button
      label={label}
      isLoading={isSaving}
      disabledReason={isUploadingPhoto ? text.waitForPhoto : disabledReason}
      onPress={form.handleSubmit((values) => onSave(values), showInvalidToast)}
    />
  );
}
