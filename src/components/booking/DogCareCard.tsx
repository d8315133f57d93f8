import { View } from 'react-native';

import type { CareCardDog } from '../../../domain/booking';
import { toDay } from '../../../domain/time';
import { useServerTime } from '../../hooks/useServerTime';
import { careCardText } from '../../i18n/bookingCare';
import { dogsText, formatDogFacts } from '../../i18n/dogs';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';
import { DogThumbnail } from '../ui/Thumbnail';

const NOTES = [
  { field: 'medication', icon: 'medkit' },
  { field: 'diet', icon: 'restaurant' },
  { field: 'routine', icon: 'time' },
  { field: 'temperament', icon: 'happy' },
  { field: 'vaccines', icon: 'shield-checkmark' },
  { field: 'vet', icon: 'pulse' },
  { field: 'emergencyContact', icon: 'call' },
] as const;

export function DogCareCard({ dog }: { dog: CareCardDog }) {
  const notes = NOTES.filter(({ field }) => dog[field] !== '');
  const today = toDay(useServerTime());

  return (
    <Card className="gap-3">
      <View accessible className="flex-row items-center gap-3">
        <DogThumbnail url={dog.photoUrl} />
        <View className="flex-1">
          <AppText variant="bodyStrong">{dog.name}</AppText>
          <AppText variant="small" color="secondary">
            {formatDogFacts(dog, today)}
          </AppText>
        </View>
      </View>
      {notes.map(({ field, icon }) => (
        <FactRow key={field} icon={icon} label={dogsText.form[field].label} value={dog[field]} />
      ))}
      {notes.length === 0 && (
        <AppText variant="small" color="secondary">
          {careCardText.noNotes}
        </AppText>
      )}
    </Card>
  );
}
