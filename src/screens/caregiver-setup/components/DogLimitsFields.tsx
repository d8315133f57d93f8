import { useController, useWatch } from 'react-hook-form';

import { LIMITS } from '../../../../domain/limits';
import { Stepper } from '../../../components/form/Stepper';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { Card } from '../../../components/ui/Card';
import { servicesText as text } from '../../../i18n/caregiverServices';
import type { ServicesControl } from '../servicesForm';

interface DogLimitsFieldsProps {
  control: ServicesControl;
  /** False until stays are first saved. The capacity then follows `maxDogs` until it is edited. */
  hasSavedCapacity: boolean;
}

export function DogLimitsFields({ control, hasSavedCapacity }: DogLimitsFieldsProps) {
  const { field: maxDogs } = useController({ control, name: 'maxDogs' });
  const { field: capacity } = useController({ control, name: 'homeCapacity' });
  const { field: dogsAtHome } = useController({ control, name: 'dogsAtHome' });
  const { field: givesMedication } = useController({ control, name: 'givesMedication' });
  const { boarding, daycare } = useWatch({ control, name: 'rates' });

  function changeMaxDogs(dogCount: number) {
    if (!hasSavedCapacity && capacity.value === maxDogs.value) capacity.onChange(dogCount);
    maxDogs.onChange(dogCount);
  }

  return (
    <Card className="gap-4">
      <Stepper
        label={text.maxDogs}
        hint={text.maxDogsHint}
        min={1}
        max={LIMITS.dogsPerBooking}
        value={maxDogs.value}
        onChange={changeMaxDogs}
      />
      {(boarding.isOffered || daycare.isOffered) && (
        <Stepper
          label={text.homeCapacity}
          hint={text.homeCapacityHint}
          min={1}
          max={LIMITS.homeCapacity}
          value={capacity.value}
          onChange={capacity.onChange}
        />
      )}
      <Stepper
        label={text.dogsAtHome}
        hint={text.dogsAtHomeHint}
        min={0}
        max={LIMITS.dogsAtHome}
        value={dogsAtHome.value}
        onChange={dogsAtHome.onChange}
      />
      <SwitchRow
        label={text.givesMedication}
        hint={text.givesMedicationHint}
        value={givesMedication.value}
        onChange={givesMedication.onChange}
      />
    </Card>
  );
}
