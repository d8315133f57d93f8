import { ScrollView } from 'react-native';

import type { Dog } from '../../../../domain/dog';
import { Pill } from '../../../components/ui/Pill';
import { chatText } from '../../../i18n/chat';

interface DogCardShortcutsProps {
  dogs: Dog[];
  onShare: (dog: Dog) => void;
}

export function DogCardShortcuts({ dogs, onShare }: DogCardShortcutsProps) {
  if (dogs.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4 pb-2 pt-1"
    >
      {dogs.map((dog) => (
        <Pill
          key={dog.id}
          icon="paw"
          label={chatText.dogCard.share(dog.name)}
          onPress={() => onShare(dog)}
        />
      ))}
    </ScrollView>
  );
}
