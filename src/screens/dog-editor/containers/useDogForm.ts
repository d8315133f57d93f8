import type { Dog } from '../../../../domain/dog';
import {
  buildDogFormSchema,
  EMPTY_DOG_FORM,
  type DogFormInput,
  type DogFormOutput,
} from '../../../../domain/dogForm';
import { toDay } from '../../../../domain/time';
import { useCloseForm } from '../../../hooks/useCloseForm';
import { useServerTime } from '../../../hooks/useServerTime';
import { useZodForm } from '../../../hooks/useZodForm';
import { formatDay } from '../../../i18n/format';

function toFormInput({ id, ownerId, archived, birthDate, weightKg, ...fields }: Dog): DogFormInput {
  return {
    ...fields,
    birthDate: birthDate ? formatDay(birthDate, 'dd/MM/yyyy') : '',
    weightKg: weightKg?.toString() ?? '',
  };
}

/** The form of a saved `dog`, or of a new one if it is null. It guards unsaved changes. */
export function useDogForm(dog: Dog | null) {
  const today = toDay(useServerTime());
  const form = useZodForm<DogFormInput, DogFormOutput>(
    buildDogFormSchema(today),
    dog ? toFormInput(dog) : EMPTY_DOG_FORM,
  );
  return { form, closeForm: useCloseForm(form.formState.isDirty) };
}
