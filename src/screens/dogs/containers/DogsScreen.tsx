import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { toDay } from '../../../../domain/time';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Page } from '../../../components/ui/Page';
import { ResourceView } from '../../../components/ui/ResourceView';
import { useDogs } from '../../../hooks/useDogs';
import { useServerTime } from '../../../hooks/useServerTime';
import { describeDogLimit, dogsText } from '../../../i18n/dogs';
import { DogRow } from '../components/DogRow';

export function DogsScreen() {
  const navigation = useNavigation();
  const dogsResource = useDogs();
  const dogCount = dogsResource.data?.length ?? 0;
  const today = toDay(useServerTime());

  const addButton = (
    <Button
      icon="add"
      label={dogsText.add}
      disabledReason={describeDogLimit(dogCount)}
      onPress={() => navigation.navigate('NewDog')}
    />
  );

  return (
    <Page title={dogsText.listTitle} footer={dogCount > 0 ? addButton : null}>
      <ResourceView resource={dogsResource}>
        {(dogs) =>
          dogs.length === 0 ? (
            <EmptyState icon="paw" {...dogsText.empty}>
              {addButton}
            </EmptyState>
          ) : (
            <View className="gap-3">
              {dogs.map((dog) => (
                <DogRow
                  key={dog.id}
                  dog={dog}
                  today={today}
                  onPress={() => navigation.navigate('EditDog', { dogId: dog.id })}
                />
              ))}
            </View>
          )
        }
      </ResourceView>
    </Page>
  );
}
