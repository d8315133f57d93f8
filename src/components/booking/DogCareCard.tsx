import { View } from 'react-native';

import type { CareCardDog } from '../../../domain/booking';
import { careCardText } from '../../i18n/bookingCare';
import { commonText } from '../../i18n/common';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';
import type { IconName } from '../ui/Icon';
import { DogThumbnail } from '../ui/Thumbnail';

const NOTES: { field: keyof typeof careCardText.notes; icon: IconName }[] = [
  { field: 'medication', icon: 'medkit' },
  { field: 'diet', icon: 'restaurant' },
  { field: 'routine', icon: 'time' },
  { field: 'temperament', icon: 'happy' },
  { field: 'vaccines', icon: 'shield-checkmark' },
  { field: 'vet', icon: 'pulse' },
  { field: 'emergencyContact', icon: 'call' },
];

export function DogCareCard({ dog }: { dog: CareCardDog }) {
  const notes = NOTES.filter(({ field }) => dog[field] !== '');
  const traits = [
    dog.breed,
    commonText.dogSizes[dog.size],
    dog.weightKg && careCardText.weight(dog.weightKg),
  ];

  return (
    <Card className="gap-3">
      <View accessible className="flex-row items-center gap-3">
        <DogThumbnail url={dog.photoUrl} />
        <View className="flex-1">
          <AppText variant="bodyStrong">{dog.name}</AppText>
          <AppText variant="small" color="secondary">
            {traits.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </View>
      {notes.map(({ field, icon }) => (
        <FactRow key={field} icon={icon} label={careCardText.notes[field]} value={dog[field]} />
      ))}
      {notes.length === 0 && (
        <AppText variant="small" color="secondary">
          {careCardText.noNotes}
        </AppText>
      )}
    </Card>
  );
}
