import type { Verification } from '../../../../domain/verification';
import { adminVerificationText as text } from '../../../i18n/adminCaregivers';
import { ReviewPhotoGrid } from './ReviewPhotoGrid';

export function IdentityPhotos({ verification }: { verification: Verification }) {
  const { idPhotoUrl, selfieUrl } = verification;
  if (idPhotoUrl === null || selfieUrl === null) return null;
  return (
    <ReviewPhotoGrid
      photos={[
        { url: idPhotoUrl, label: text.idPhoto, caption: text.idPhoto },
        { url: selfieUrl, label: text.selfie, caption: text.selfie },
      ]}
    />
  );
}
