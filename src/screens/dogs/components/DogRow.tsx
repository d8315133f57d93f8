import { View } from 'react-native';

import type { Dog } from '../../../../domain/dog';
import type { Day } from '../../../../domain/time';
import { AppText } from '../../../components/ui/AppText';
import { PressableCard } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { Icon } from '../../../components/ui/Icon';
import { DogThumbnail } from '../../../components/ui/Thumbnail';
import { dogsText, formatDogFacts } from '../../../i18n/dogs';

interface DogRowProps {
  dog: Dog;
  today: Day;
  onPress: () => void;
}

export function DogRow({ dog, today, onPress }: DogRowProps) {
  const facts = formatDogFacts(dog, today);
  const takesMedication = dog.medication !== '';
  const label = [dog.name, facts, ...(takesMedication ? [dogsText.takesMedication] : [])];

  return (
    <PressableCard
      label={label.join('. ')}
      onPress={onPress}
      className="flex-row items-center gap-3"
    >
      <DogThumbnail url={dog.photoUrl} size={72} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <AppText variant="heading" numberOfLines={2} className="flex-1">
            {dog.name}
          </AppText>
          <Icon name="pencil" size={18} color="brand" />
        </View>
        <AppText variant="small" color="secondary">
          {facts}
        </AppText>
        {takesMedication && <Chip tone="warning" icon="medkit" label={dogsText.takesMedication} />}
      </View>
    </PressableCard>
  );
}
