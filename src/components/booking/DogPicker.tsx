import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Dog } from '../../../domain/dog';
import { useDogs } from '../../hooks/useDogs';
import { draftText } from '../../i18n/bookingDraft';
import { Field } from '../form/Field';
import { Pill } from '../ui/Pill';
import { ResourceView } from '../ui/ResourceView';
import { Skeleton } from '../ui/Skeleton';

interface DogPickerProps {
  selectedDogs: Dog[];
  onChange: (dogIds: string[]) => void;
}

/** Returns what is wrong with the number of selected dogs, or null. */
export function findDogCountPrompt(dogCount: number, maxDogs: number): string | null {
  if (dogCount === 0) return draftText.dogRequired;
  return dogCount > maxDogs ? draftText.tooManyDogs(maxDogs) : null;
}

export function DogPicker({ selectedDogs, onChange }: DogPickerProps) {
  const navigation = useNavigation();
  // Without `updatedAt`, an offline form shows no data age between two of its fields.
  const ownerDogs = { ...useDogs(), updatedAt: null };
  const selectedIds = selectedDogs.map((dog) => dog.id);

  function toggleDog(dogId: string) {
    const otherIds = selectedIds.filter((id) => id !== dogId);
    onChange(selectedIds.includes(dogId) ? otherIds : [...otherIds, dogId]);
  }

  function addDog() {
    // An only dog is selected implicitly, which would end as soon as there is a second one.
    onChange(selectedIds);
    navigation.navigate('NewDog');
  }

  return (
    <ResourceView resource={ownerDogs} skeleton={<Skeleton rowCount={1} />}>
      {(dogs) => (
        <Field label={draftText.dogs} hint={dogs.length === 0 ? draftText.noDogs : undefined}>
          <View className="flex-row flex-wrap gap-2">
            {dogs.map(({ id, name }) => (
              <Pill
                key={id}
                role="checkbox"
                icon={selectedIds.includes(id) ? 'checkmark' : 'paw'}
                label={name}
                isSelected={selectedIds.includes(id)}
                onPress={() => toggleDog(id)}
              />
            ))}
            <Pill icon="add" label={draftText.addDog} onPress={addDog} />
          </View>
        </Field>
      )}
    </ResourceView>
  );
}
