import { useMutation } from '@tanstack/react-query';

import type { Dog } from '../../../../domain/dog';
import { pickChangedFields, type DogFormOutput } from '../../../../domain/dogForm';
import { FormSaveButton } from '../../../components/form/SaveButton';
import { Button } from '../../../components/ui/Button';
import { Page } from '../../../components/ui/Page';
import { useConfirm } from '../../../hooks/useConfirm';
import { useToast } from '../../../hooks/useToast';
import { dogsText } from '../../../i18n/dogs';
import { updateDog } from '../../../services/dogs';
import { DogFields } from '../components/DogFields';
import { useDogForm } from './useDogForm';

export function SavedDogEditor({ dog }: { dog: Dog }) {
  const requestConfirmation = useConfirm();
  const { showError } = useToast();
  const { form, closeForm } = useDogForm(dog);

  const update = useMutation({
    mutationFn: (values: DogFormOutput) => updateDog(dog.id, pickChangedFields(dog, values)),
    onSuccess: (_, { name }) => closeForm(dogsText.saved(name)),
    onError: showError,
  });
  const archival = useMutation({
    mutationFn: () => updateDog(dog.id, { archived: true }),
    onSuccess: () => closeForm(dogsText.remove.done(dog.name)),
    onError: showError,
  });

  async function confirmAndArchive() {
    const { title, message, confirmLabel } = dogsText.remove;
    const confirmation = { title: title(dog.name), message, confirmLabel, isDestructive: true };
    if (await requestConfirmation(confirmation)) archival.mutate();
  }

  return (
    <Page
      title={dogsText.editTitle}
      footer={<FormSaveButton form={form} isSaving={update.isPending} onSave={update.mutate} />}
    >
      <DogFields control={form.control} />
      <Button
        variant="dangerOutline"
        size="compact"
        icon="trash-outline"
        label={dogsText.remove.label}
        isLoading={archival.isPending}
        onPress={confirmAndArchive}
      />
    </Page>
  );
}
