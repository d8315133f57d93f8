import { Controller, useFormState, type Control, type FieldPathByValue } from 'react-hook-form';
import { View } from 'react-native';

import { DOG_SIZES } from '../../../../domain/dog';
import type { DogFormInput, DogFormOutput } from '../../../../domain/dogForm';
import { ChoiceCards } from '../../../components/account/ChoiceCards';
import { PhotoField } from '../../../components/account/PhotoField';
import { FormTextField } from '../../../components/form/FormTextField';
import type { TextFieldProps } from '../../../components/form/TextField';
import type { IconName } from '../../../components/ui/Icon';
import { commonText } from '../../../i18n/common';
import { dogsText } from '../../../i18n/dogs';
import { CollapsibleFields } from './CollapsibleFields';

const text = dogsText.form;

const PAW_SIZES = { small: 18, medium: 25, large: 32 };
const SIZE_OPTIONS = DOG_SIZES.map((size) => ({
  value: size,
  label: commonText.dogSizes[size],
  detail: text.sizeRanges[size],
  icon: 'paw' as const,
  iconSize: PAW_SIZES[size],
}));

interface OptionalSection {
  icon: IconName;
  title: string;
  subtitle: string;
  fields: (TextFieldProps & { name: FieldPathByValue<DogFormInput, string> })[];
}

const OPTIONAL_SECTIONS: OptionalSection[] = [
  {
    ...dogsText.sections.details,
    icon: 'ribbon-outline',
    fields: [
      { ...text.breed, name: 'breed' },
      // The iOS number pad has no slash.
      { ...text.birthDate, name: 'birthDate', keyboardType: 'numbers-and-punctuation' },
      { ...text.weightKg, name: 'weightKg', inputMode: 'decimal' },
    ],
  },
  {
    ...dogsText.sections.care,
    icon: 'restaurant-outline',
    fields: [
      { ...text.medication, name: 'medication', multiline: true },
      { ...text.diet, name: 'diet', multiline: true },
      { ...text.routine, name: 'routine', multiline: true },
      { ...text.temperament, name: 'temperament', multiline: true },
    ],
  },
  {
    ...dogsText.sections.health,
    icon: 'medkit-outline',
    fields: [
      { ...text.vaccines, name: 'vaccines', multiline: true },
      { ...text.vet, name: 'vet' },
      { ...text.emergencyContact, name: 'emergencyContact' },
    ],
  },
];

export function DogFields({ control }: { control: Control<DogFormInput, unknown, DogFormOutput> }) {
  const { errors, defaultValues } = useFormState({ control });

  return (
    <>
      <Controller
        control={control}
        name="photoUrl"
        render={({ field }) => (
          <PhotoField subject="dog" value={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="name"
        label={text.name}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="size"
        render={({ field, fieldState }) => (
          <ChoiceCards
            label={text.size}
            hint={text.sizeHint}
            error={fieldState.error?.message}
            options={SIZE_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <View className="gap-3">
        {OPTIONAL_SECTIONS.map(({ fields, ...section }) => (
          <CollapsibleFields
            key={section.title}
            {...section}
            isInitiallyExpanded={fields.some(({ name }) => defaultValues?.[name])}
            hasError={fields.some(({ name }) => errors[name])}
          >
            {fields.map((field) => (
              <FormTextField key={field.name} control={control} autoComplete="off" {...field} />
            ))}
          </CollapsibleFields>
        ))}
      </View>
    </>
  );
}
