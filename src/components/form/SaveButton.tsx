import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useIsUploadingPhoto } from '../../hooks/usePhotoUpload';
import { useToast } from '../../hooks/useToast';
import { commonText } from '../../i18n/common';
import { Button } from '../ui/Button';

interface SaveButtonProps {
  onSave: () => void;
  isSaving: boolean;
  label?: string;
  disabledReason?: string | null;
}

/** Disabled while a photo uploads, since saving then would lose it. */
export function SaveButton({
  onSave,
  isSaving,
  label = commonText.save,
  disabledReason,
}: SaveButtonProps) {
  const isUploadingPhoto = useIsUploadingPhoto();
  return (
    <Button
      label={label}
      isLoading={isSaving}
      disabledReason={isUploadingPhoto ? commonText.photo.uploading : disabledReason}
      onPress={onSave}
    />
  );
}

interface FormSaveButtonProps<Input extends FieldValues, Output> extends Omit<
  SaveButtonProps,
  'onSave'
> {
  form: UseFormReturn<Input, unknown, Output>;
  onSave: (values: Output) => unknown;
}

/** A SaveButton that validates a form from `useZodForm`. */
export function FormSaveButton<Input extends FieldValues, Output>({
  form,
  onSave,
  ...props
}: FormSaveButtonProps<Input, Output>) {
  const { showToast } = useToast();
  // The invalid field may be scrolled out of view.
  const showInvalidToast = () => showToast({ tone: 'danger', text: commonText.invalidForm });

  return (
    <SaveButton
      {...props}
      onSave={form.handleSubmit((values) => onSave(values), showInvalidToast)}
    />
  );
}
