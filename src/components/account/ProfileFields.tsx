import { Controller } from 'react-hook-form';

import type { ProfileForm } from '../../hooks/account/useProfileForm';
import { accountText } from '../../i18n/account';
import { FormTextField } from '../form/FormTextField';
import { AddressField } from '../places/AddressField';
import { Notice } from '../ui/Notice';
import { PhotoField } from './PhotoField';

const text = accountText.form;

interface ProfileFieldsProps {
  form: ProfileForm;
  isCaregiver: boolean;
  isNameLocked?: boolean;
}

export function ProfileFields({ form, isCaregiver, isNameLocked = false }: ProfileFieldsProps) {
  const { control, setFocus } = form;
  const nameHint = isCaregiver ? text.caregiverNameHint : text.nameHint;

  return (
    <>
      <Controller
        control={control}
        name="photoUrl"
        render={({ field }) => (
          <PhotoField subject="user" value={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="name"
        label={text.name}
        hint={isNameLocked ? text.lockedNameHint : nameHint}
        readOnly={isNameLocked}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phone')}
      />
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
