import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { FormSaveButton } from '../../../components/form/SaveButton';
import { Page } from '../../../components/ui/Page';
import { useUserId } from '../../../hooks/useCurrentUser';
import { useDogs } from '../../../hooks/useDogs';
import { useToast } from '../../../hooks/useToast';
import { describeDogLimit, dogsText } from '../../../i18n/dogs';
import { createDog } from '../../../services/dogs';
import { DogFields } from '../components/DogFields';
import { useDogForm } from './useDogForm';

export function NewDogScreen() {
  const ownerId = useUserId();
  const { showError } = useToast();
  const { form, closeForm } = useDogForm(null);
  // One id for every attempt, so that a retry after a lost reply adds no second dog.
  const [id] = useState(() => randomUUID());
  const otherDogs = useDogs().data?.filter((dog) => dog.id !== id) ?? [];

  const creation = useMutation({
    mutationFn: createDog,
    onSuccess: (_, dog) => closeForm(dogsText.saved(dog.name)),
    onError: showError,
  });

  return (
    <Page
      title={dogsText.add}
      footer={
        <FormSaveButton
          form={form}
          isSaving={creation.isPending}
          disabledReason={describeDogLimit(otherDogs.length)}
          onSave={(values) => creation.mutate({ ...values, id, ownerId, archived: false })}
        />
      }
    >
      <DogFields control={form.control} />
    </Page>
  );
}
