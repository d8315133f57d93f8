import { Controller } from 'react-hook-form';

import type { ProfileForm } from '../../hooks/account/useProfileForm';
import { accountText } from '../../i18n/account';
import { Field } from '../form/Field';
import { FormTextField } from '../form/FormTextField';
import { AddressField } from '../places/AddressField';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { PhotoField } from './PhotoField';

const text = accountText.form;

interface ProfileFieldsProps {
  form: ProfileForm;
  isCaregiver: boolean;
  /** A verified name, which is shown in place of its field. */
  lockedName?: string;
}

export function ProfileFields({ form, isCaregiver, lockedName }: ProfileFieldsProps) {
  const { control, setFocus } = form;

  return (
    <>
      <Controller
        control={control}
        name="photoUrl"
        render={({ field }) => (
          <PhotoField subject="user" value={field.value} onChange={field.onChange} />
        )}
      />
      {lockedName ? (
        <Field label={text.name} hint={text.lockedNameHint}>
          <AppText>{lockedName}</AppText>
        </Field>
      ) : (
        <FormTextField
          control={control}
          name="name"
          label={text.name}
          hint={isCaregiver ? text.caregiverNameHint : text.nameHint}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('phone')}
        />
      )}
      <FormTextField
        control={control}
        name="phone"
        label={text.phone}
        hint={text.phoneHint}
        inputMode="tel"
        autoComplete="tel"
      />
      <Controller
        control={control}
        name="home"
        render={({ field, fieldState }) => (
          <AddressField
            label={text.home}
            value={field.value ?? null}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Notice icon="lock-closed" text={text.homeHint} />
    </>
  );
}
