import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Page } from '../../../components/ui/Page';
import { ResourceView } from '../../../components/ui/ResourceView';
import { useDogs } from '../../../hooks/useDogs';
import { dogsText } from '../../../i18n/dogs';
import { SavedDogEditor } from './SavedDogEditor';

export function EditDogScreen({ route }: StaticScreenProps<{ dogId: string }>) {
  const { dogId } = route.params;
  const navigation = useNavigation();
  const dogs = useDogs();
  const listedDog = dogs.data?.find((dog) => dog.id === dogId);

  // Held from when it first loads: archiving removes it from the list before the server confirms.
  const [loadedDog, setLoadedDog] = useState(listedDog);
  if (listedDog && listedDog.id !== loadedDog?.id) setLoadedDog(listedDog);

  if (loadedDog?.id === dogId) return <SavedDogEditor key={dogId} dog={loadedDog} />;

  const { title, text, action } = dogsText.notFound;
  return (
    <Page title={dogsText.editTitle}>
      <ResourceView resource={dogs}>
        {() => (
          <EmptyState icon="paw" title={title} text={text}>
            <Button
              label={action}
              onPress={() => navigation.dispatch(StackActions.popTo('Dogs'))}
            />
          </EmptyState>
        )}
      </ResourceView>
    </Page>
  );
}
