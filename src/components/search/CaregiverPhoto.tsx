import { View } from 'react-native';

import { isStay, type Service } from '../../../domain/schedule';
import type { CaregiverSummary } from '../../../domain/search/card';
import { MediaImage } from '../ui/MediaImage';
import { UserThumbnail } from '../ui/Thumbnail';

interface CaregiverPhotoProps {
  caregiver: CaregiverSummary;
  service: Service;
  /** Sets the size and the corners. */
  className: string;
}

/** For a stay, the home with the caregiver's portrait in its corner. For a walk, the portrait. */
export function CaregiverPhoto({ caregiver, service, className }: CaregiverPhotoProps) {
  const homePhotoUrl = isStay(service) ? caregiver.homePhotoUrl : null;
  return (
    <View className={`overflow-hidden ${className}`}>
      <MediaImage
        url={homePhotoUrl ?? caregiver.photoUrl}
        placeholderIcon={homePhotoUrl ? 'home' : 'person'}
        className="absolute inset-0"
      />
      {homePhotoUrl !== null && (
        <View className="absolute bottom-1.5 left-1.5 rounded-full border-2 border-card">
          <UserThumbnail url={caregiver.photoUrl} size={40} />
        </View>
      )}
    </View>
  );
}
