import { ScrollView } from 'react-native';
import { shallowEqual } from 'react-redux';

import { buildDogCard } from '../../../../domain/chat/message';
import type { Party } from '../../../../domain/party';
import { Pill } from '../../../components/ui/Pill';
import { useDogSharing } from '../../../hooks/chat/useDogSharing';
import { useIsKeyboardVisible } from '../../../hooks/chat/useIsKeyboardVisible';
import { chatText } from '../../../i18n/chat';
import type { DisplayMessage } from '../../../store/chat/selectors';

interface DogCardShortcutsProps {
  threadId: string;
  party: Party;
  messages: DisplayMessage[];
}

/** A button for each dog whose current care notes are not among `messages`. */
export function DogCardShortcuts({ threadId, party, messages }: DogCardShortcutsProps) {
  const { dogs, shareDog } = useDogSharing(threadId, party);
  const isKeyboardVisible = useIsKeyboardVisible();
  const unsharedDogs = dogs.filter(
    (dog) => !messages.some(({ dogCard }) => shallowEqual(dogCard, buildDogCard(dog))),
  );

  if (unsharedDogs.length === 0 || isKeyboardVisible) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4 pb-2 pt-1"
    >
      {unsharedDogs.map((dog) => (
        <Pill
          key={dog.id}
          icon="paw"
          label={chatText.dogCard.share(dog.name)}
          onPress={() => shareDog(dog)}
        />
      ))}
    </ScrollView>
  );
}
