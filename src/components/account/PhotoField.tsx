import { View } from 'react-native';

import { AppError } from '../../../domain/errors';
import { useCapabilities } from '../../hooks/useCapabilities';
import { accountText } from '../../i18n/account';
import { describeError } from '../../i18n/errors';
import { getConfiguration } from '../../services/configuration';
import { Field } from '../form/Field';
import { PhotoUploadButtons } from '../form/PhotoUploadButtons';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { DogThumbnail, UserThumbnail } from '../ui/Thumbnail';

interface PhotoFieldProps {
  subject: 'user' | 'dog';
  value: string | null;
  onChange: (photoUrl: string | null) => void;
}

/** An optional photo. Where uploads are unavailable it says so, and the form still works. */
export function PhotoField({ subject, value, onChange }: PhotoFieldProps) {
  const capabilities = useCapabilities().data;
  const canUpload = getConfiguration().mediaStore !== null && capabilities?.media !== false;
  const Thumbnail = subject === 'user' ? UserThumbnail : DogThumbnail;

  return (
    <Field label={accountText.form.photo}>
      <View className="flex-row items-center gap-2">
        <View className="pb-2 pr-4">
          <Thumbnail url={value} size={104} />
          {value !== null && (
            <View className="absolute bottom-0 right-0">
              <IconButton
                variant="floating"
                icon="trash-outline"
                label={accountText.form.removePhoto}
                onPress={() => onChange(null)}
              />
            </View>
          )}
        </View>
        <View className="flex-1">
          {canUpload ? (
            <PhotoUploadButtons
              camera={subject === 'user' ? 'frontCamera' : 'camera'}
              onUploaded={([url = null]) => onChange(url)}
            />
          ) : (
            <Notice tone="neutral" text={describeError(new AppError('mediaUnavailable'))} />
          )}
        </View>
      </View>
    </Field>
  );
}
