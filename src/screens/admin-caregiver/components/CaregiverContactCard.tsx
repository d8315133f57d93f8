import { View } from 'react-native';

import type { CaregiverProfile } from '../../../../domain/caregiver';
import { formatPhone } from '../../../../domain/phone';
import type { User } from '../../../../domain/user';
import { WhatsAppButton } from '../../../components/admin/WhatsAppButton';
import { describeCaregiverStatus } from '../../../components/admin/CaregiverRow';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { FactRow } from '../../../components/ui/FactRow';
import { RatingLabel } from '../../../components/ui/RatingLabel';
import { UserThumbnail } from '../../../components/ui/Thumbnail';
import { adminCaregiverText as text } from '../../../i18n/adminCaregivers';
import { AddressRow } from './AddressRow';

export function CaregiverContactCard({ user, profile }: { user: User; profile: CaregiverProfile }) {
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <UserThumbnail url={profile.photoUrl} size={64} />
        <View className="flex-1 gap-1">
          <AppText variant="heading">{user.name}</AppText>
          <RatingLabel rating={profile} />
          <Chip {...describeCaregiverStatus(profile)} />
        </View>
      </View>
      <FactRow icon="call-outline" label={text.phone} value={formatPhone(user.phone)} />
      <AddressRow user={user} />
      <WhatsAppButton user={user} />
    </Card>
  );
}
