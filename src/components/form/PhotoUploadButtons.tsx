import { View } from 'react-native';

import type { MediaDirectory } from '../../../domain/media';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { commonText } from '../../i18n/common';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';

interface PhotoUploadButtonsProps {
  onUploaded: (urls: string[]) => void;
  directory?: MediaDirectory;
  camera?: 'camera' | 'frontCamera';
  cameraLabel?: string;
  /** How many photos may be chosen from the library at once. */
  limit?: number;
}

/** Camera and library buttons that upload at once, with progress, error and retry. */
export function PhotoUploadButtons({
  onUploaded,
  directory = 'photos',
  camera = 'camera',
  cameraLabel = commonText.photo.take,
  limit = 1,
}: PhotoUploadButtonsProps) {
  const { pickAndUpload, isUploading, error, retry } = usePhotoUpload(directory, onUploaded);
  const buttonProps = {
    variant: 'secondary',
    size: 'compact',
    isLoading: isUploading,
    className: 'grow',
  } as const;

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...buttonProps}
          icon="camera-outline"
          label={cameraLabel}
          onPress={() => pickAndUpload(camera)}
        />
        <Button
          {...buttonProps}
          icon="images-outline"
          label={commonText.photo.choose}
          onPress={() => pickAndUpload('library', limit)}
        />
      </View>
      <ErrorNotice error={error} onRetry={retry} />
    </View>
  );
}
