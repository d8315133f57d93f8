import { View } from 'react-native';

import { useCareCard } from '../../hooks/booking/useCareCard';
import { careCardText } from '../../i18n/bookingCare';
import { Notice } from '../ui/Notice';
import { ResourceView } from '../ui/ResourceView';
import { Skeleton } from '../ui/Skeleton';
import { DogCareCard } from './DogCareCard';

/** One card per dog, with its current care notes. It has no heading of its own. */
export function CareCardView({ bookingId }: { bookingId: string }) {
  const careCard = useCareCard(bookingId);
  return (
    <View className="gap-3">
      <ResourceView resource={careCard} skeleton={<Skeleton rowCount={1} />}>
        {(card) =>
          card ? (
            card.dogs.map((dog) => <DogCareCard key={dog.id} dog={dog} />)
          ) : (
            <Notice tone="neutral" icon="lock-closed" text={careCardText.accessEnded} />
          )
        }
      </ResourceView>
    </View>
  );
}
