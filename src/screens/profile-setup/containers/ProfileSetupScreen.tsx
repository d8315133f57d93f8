import { useEffect } from 'react';

import { CAREGIVER_SETUP_PATH } from '../../../../domain/links';
import { PARTIES } from '../../../../domain/party';
import { formatPhone } from '../../../../domain/phone';
import { ProfileFields } from '../../../components/account/ProfileFields';
import { RoleChoiceField } from '../../../components/account/RoleChoiceField';
import { SignOutButton } from '../../../components/account/SignOutButton';
import { FormSaveButton } from '../../../components/form/SaveButton';
import { Page } from '../../../components/ui/Page';
import { useAccount } from '../../../hooks/account/useAccount';
import { useProfileForm } from '../../../hooks/account/useProfileForm';
import { useActionMutation } from '../../../hooks/useActionMutation';
import { accountText } from '../../../i18n/account';
import { setOnboardingPath } from '../../../navigation/launchPath';
import { useAppSelector } from '../../../store/hooks';

const text = accountText.setup;

export function ProfileSetupScreen() {
  const roleChoice = useAppSelector((state) => state.signIn.roleChoice);
  const roles = roleChoice === 'both' ? [...PARTIES] : [roleChoice];
  const isCaregiver = roles.includes('caregiver');

  const { form, showSaveError } = useProfileForm({ name: '', phone: '', photoUrl: null });
  const createProfile = useActionMutation('accounts.createProfile', { onError: showSaveError });

  const account = useAccount().data;
  const signInPhone = account?.channel === 'sms' ? account.address : null;
  useEffect(() => {
    if (signInPhone && !form.getValues('phone')) form.setValue('phone', formatPhone(signInPhone));
  }, [signInPhone, form]);

  // The main navigator reads the path as it replaces this screen, before the cleanup runs.
  useEffect(() => {
    if (isCaregiver) setOnboardingPath(CAREGIVER_SETUP_PATH);
    return () => setOnboardingPath(null);
  }, [isCaregiver]);

  return (
    <Page
      title={text.title}
      subtitle={text.subtitle}
      showBack={false}
      footer={
        <FormSaveButton
          label={text.submit}
          form={form}
          isSaving={createProfile.isPending || createProfile.isSuccess}
          onSave={(profile) => createProfile.mutate({ ...profile, roles })}
        />
      }
    >
      <ProfileFields form={form} isCaregiver={isCaregiver} />
      <RoleChoiceField />
      <SignOutButton />
    </Page>
  );
}
