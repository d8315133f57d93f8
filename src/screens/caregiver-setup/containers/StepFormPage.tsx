import type { PropsWithChildren } from 'react';

import { Button } from '../../../components/ui/Button';
import { Page } from '../../../components/ui/Page';
import { useIsUploadingPhoto } from '../../../hooks/usePhotoUpload';
import { setupText } from '../../../i18n/caregiverSetup';
import { commonText } from '../../../i18n/common';

interface StepFormPageProps extends PropsWithChildren {
  title: string;
  isSaving: boolean;
  disabledReason?: string | null;
  onSave: () => void;
}

/** A step's page, with a save button that waits for uploads. */
export function StepFormPage({
  title,
  isSaving,
  disabledReason,
  onSave,
  children,
}: StepFormPageProps) {
  const isUploading = useIsUploadingPhoto();
  return (
    <Page
      title={title}
      footer={
        <Button
          label={commonText.save}
          isLoading={isSaving}
          disabledReason={isUploading ? setupText.uploading : disabledReason}
          onPress={onSave}
        />
      }
    >
      {children}
    </Page>
  );
}
