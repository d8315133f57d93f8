import { View } from 'react-native';

import type { DogCard } from '../../../domain/chat/message';
import { chatText } from '../../i18n/chat';
import { AppText } from '../ui/AppText';
import { FactRow } from '../ui/FactRow';
import { DogThumbnail } from '../ui/Thumbnail';

export const CARE_TOPICS = [
  { topic: 'diet', icon: 'restaurant' },
  { topic: 'medication', icon: 'medkit' },
  { topic: 'routine', icon: 'time' },
] as const;

export function SharedDogCard({ card }: { card: DogCard }) {
  const { title, topics, noNotes } = chatText.dogCard;
  return (
    <View className="gap-3 rounded-xl bg-card p-3">
      <View className="flex-row items-center gap-3">
        <DogThumbnail url={card.photoUrl} size={36} />
        <AppText variant="bodyStrong" className="flex-1">
          {title(card.name)}
        </AppText>
      </View>
      {CARE_TOPICS.map(({ topic, icon }) => (
        <FactRow key={topic} icon={icon} label={topics[topic]} value={card[topic] || noNotes} />
      ))}
    </View>
  );
}
