import { useIsUploadingPhoto } from '../../hooks/usePhotoUpload';
import { accountText } from '../../i18n/account';
import { Button, type ButtonProps } from '../ui/Button';

/** Submits a form that has a PhotoField. It is disabled while the photo uploads. */
export function SaveButton({ disabledReason, ...props }: ButtonProps) {
  const isUploadingPhoto = useIsUploadingPhoto();
  return (
    <Button
      {...props}
      disabledReason={isUploadingPhoto ? accountText.form.waitForPhoto : disabledReason}
    />
  );
}
