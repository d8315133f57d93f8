import { View } from 'react-native';

import { LIMITS } from '../../../../domain/limits';
import { Field } from '../../../components/form/Field';
import { PhotoUploadButtons } from '../../../components/form/PhotoUploadButtons';
import { Chip } from '../../../components/ui/Chip';
import { IconButton } from '../../../components/ui/IconButton';
import { MediaImage } from '../../../components/ui/MediaImage';
import { homeText } from '../../../i18n/caregiverProfile';
import { homeStepText as text } from '../../../i18n/caregiverSetup';

interface HomePhotosFieldProps {
  urls: string[];
  error?: string;
  onChange: (urls: string[]) => void;
}

export function HomePhotosField({ urls, error, onChange }: HomePhotosFieldProps) {
  const remainingCount = LIMITS.maxHomePhotos - urls.length;
  return (
    <Field
      label={text.photos}
      hint={remainingCount > 0 ? text.photosHint : text.photosFull}
      error={error}
    >
      <View className="-mx-1 flex-row flex-wrap">
        {urls.map((url, index) => (
          <View key={url} className="w-1/2 p-1">
            <MediaImage
              url={url}
              label={homeText.photo(index + 1, urls.length)}
              className="rounded-xl"
              style={{ aspectRatio: 4 / 3 }}
            />
            <View className="absolute right-2 top-2">
              <IconButton
                variant="floating"
                icon="trash-outline"
                label={text.removePhoto(index + 1)}
                onPress={() => onChange(urls.filter((otherUrl) => otherUrl !== url))}
              />
            </View>
            {index === 0 && (
              <View className="absolute bottom-2.5 left-2.5">
                <Chip tone="brand" label={text.cover} />
              </View>
            )}
          </View>
        ))}
      </View>
      {remainingCount > 0 && (
        <PhotoUploadButtons
          limit={remainingCount}
          onUploaded={(newUrls) => onChange([...urls, ...newUrls])}
        />
      )}
    </Field>
  );
}
