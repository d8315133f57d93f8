import { Controller, useController, type Control } from 'react-hook-form';

import type { ActionInput } from '../../../../domain/contract';
import { MAX_HOURS_ALONE } from '../../../../domain/contract/caregivers';
import { Field } from '../../../components/form/Field';
import { FormTextField } from '../../../components/form/FormTextField';
import { Stepper } from '../../../components/form/Stepper';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { Card } from '../../../components/ui/Card';
import { PillGroup } from '../../../components/ui/Pill';
import { homeText } from '../../../i18n/caregiverProfile';
import { homeStepText } from '../../../i18n/caregiverSetup';
import { commonText } from '../../../i18n/common';

export type HomeValues = ActionInput<'caregivers.saveHome'>;
type HomeControl = Control<HomeValues>;

const { labels } = homeText;
const CHOICE_LABELS = {
  type: homeText.types,
  outdoorSpace: homeText.outdoorSpaces,
  sleepingArea: homeText.sleepingAreas,
};

function ChoiceField({
  control,
  name,
}: {
  control: HomeControl;
  name: keyof typeof CHOICE_LABELS;
}) {
  const { field, fieldState } = useController({ control, name: `facts.${name}` });
  const options = Object.entries(CHOICE_LABELS[name]).map(([value, label]) => ({ value, label }));
  return (
    <Field label={labels[name]} error={fieldState.error?.message}>
      <PillGroup
        label={labels[name]}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function HomeFactsFields({ control }: { control: HomeControl }) {
  return (
    <>
      <ChoiceField control={control} name="type" />
      <ChoiceField control={control} name="outdoorSpace" />
      <ChoiceField control={control} name="sleepingArea" />
      <FormTextField
        control={control}
        name="facts.otherPets"
        label={commonText.optional(labels.otherPets)}
        hint={homeStepText.otherPetsHint}
      />
      <Card className="gap-4">
        <Controller
          control={control}
          name="facts.hasChildren"
          render={({ field: { value, onChange } }) => (
            <SwitchRow label={labels.hasChildren} value={value} onChange={onChange} />
          )}
        />
        <Controller
          control={control}
          name="facts.maxHoursAlone"
          render={({ field: { value, onChange } }) => (
            <Stepper
              label={labels.maxHoursAlone}
              hint={homeStepText.hoursAloneHint}
              min={0}
              max={MAX_HOURS_ALONE}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </Card>
    </>
  );
}
