import { View } from 'react-native';

import { BulletList } from '../../../components/caregiver/BulletList';
import { PhotoUploadButtons } from '../../../components/form/PhotoUploadButtons';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { MediaImage } from '../../../components/ui/MediaImage';
import { Section } from '../../../components/ui/Section';
import { identityStepText } from '../../../i18n/caregiverSetup';

const PHOTO_KINDS = {
  idPhoto: { icon: 'id-card-outline', camera: 'camera' },
  selfie: { icon: 'person-circle-outline', camera: 'frontCamera' },
} as const;

interface IdentityPhotoCardProps {
  kind: keyof typeof PHOTO_KINDS;
  url: string | null;
  onUploaded: (urls: string[]) => void;
}

export function IdentityPhotoCard({ kind, url, onUploaded }: IdentityPhotoCardProps) {
  const { title, tips } = identityStepText[kind];
  const { icon, camera } = PHOTO_KINDS[kind];
  return (
    <View role="group" aria-label={title}>
      <Card>
        <Section title={title}>
          {url ? (
            <MediaImage url={url} label={title} contentFit="contain" className="h-48 rounded-xl" />
          ) : (
            <View className="h-28 items-center justify-center rounded-xl border-2 border-dashed border-border bg-page">
              <Icon name={icon} size={64} color="brand" />
            </View>
          )}
          <BulletList items={tips} />
          <PhotoUploadButtons
            directory="private"
            camera={camera}
            cameraLabel={url ? identityStepText.retake : undefined}
            onUploaded={onUploaded}
          />
        </Section>
      </Card>
    </View>
  );
}
