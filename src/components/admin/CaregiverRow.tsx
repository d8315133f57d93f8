import type { ComponentProps } from 'react';
import { View } from 'react-native';

import type { CaregiverProfile, VerificationStatus } from '../../../domain/caregiver';
import { caregiverDirectoryText as text } from '../../i18n/adminCaregivers';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { UserThumbnail } from '../ui/Thumbnail';
import type { Tone } from '../ui/tones';

type ChipProps = ComponentProps<typeof Chip>;

const STATUS_TONES: Record<VerificationStatus, Tone> = {
  none: 'neutral',
  pending: 'warning',
  approved: 'brand',
  rejected: 'danger',
};

export function describeCaregiverStatus({ suspended, verification }: CaregiverProfile): ChipProps {
  if (suspended) return { tone: 'danger', label: text.suspended };
  return { tone: STATUS_TONES[verification], label: text.statuses[verification] };
}

interface CaregiverRowProps {
  name: string;
  detail: string;
  photoUrl: string | null;
  chip: ChipProps;
  onPress: () => void;
}

export function CaregiverRow({ name, detail, photoUrl, chip, onPress }: CaregiverRowProps) {
  return (
    <PressableCard
      label={`${name}, ${chip.label}, ${detail}`}
      onPress={() => onPress()}
      className="grow flex-row items-center gap-3"
    >
      <UserThumbnail url={photoUrl} size={56} />
      <View className="flex-1 gap-1">
        <AppText variant="bodyStrong" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="small" color="secondary">
          {detail}
        </AppText>
        <Chip {...chip} />
      </View>
      <Icon name="chevron-forward" />
    </PressableCard>
  );
}
