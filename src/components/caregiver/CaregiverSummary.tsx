import { View } from 'react-native';

import type { CaregiverProfile } from '../../../domain/caregiver';
import { isIdentityApproved } from '../../../domain/verification';
import { caregiverProfileText as text, homeText } from '../../i18n/caregiverProfile';
import { formatArea } from '../../i18n/format';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { RatingLabel } from '../ui/RatingLabel';
import { UserThumbnail } from '../ui/Thumbnail';

/** Photo, name, area, rating and badges. */
export function CaregiverSummary({ profile }: { profile: CaregiverProfile }) {
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-4">
        <UserThumbnail url={profile.photoUrl} size={76} />
        <View className="flex-1 gap-0.5">
          <AppText role="heading" aria-level={2} variant="title" numberOfLines={2}>
            {profile.displayName}
          </AppText>
          <AppText variant="small" color="secondary">
            {formatArea(profile)}
          </AppText>
          <RatingLabel rating={profile} />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {isIdentityApproved(profile) && (
          <Chip tone="brand" icon="shield-checkmark" label={text.badges.verified} />
        )}
        {profile.home && <Chip tone="brand" icon="home" label={homeText.pledge.title} />}
        <Chip icon="paw" label={text.badges.dogsAtHome(profile.dogsAtHome)} />
        {profile.givesMedication && <Chip icon="medkit" label={text.badges.medication} />}
        {profile.completedBookingCount > 0 && (
          <Chip
            icon="checkmark-done"
            label={text.completedBookings(profile.completedBookingCount)}
          />
        )}
      </View>
    </View>
  );
}
