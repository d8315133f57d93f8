import { shallowEqual } from 'react-redux';

import type { ProfileValues } from '../../../../domain/contract/accounts';
import { formatPhone } from '../../../../domain/phone';
import { getHomeAddress } from '../../../../domain/user';
import { isIdentityApproved } from '../../../../domain/verification';
import { ProfileFields } from '../../../components/account/ProfileFields';
import { FormSaveButton } from '../../../components/form/SaveButton';
import { Page } from '../../../components/ui/Page';
import { useProfileForm } from '../../../hooks/account/useProfileForm';
import { useOwnCaregiverProfile } from '../../../hooks/caregiver/useOwnCaregiver';
import { useActionMutation } from '../../../hooks/useActionMutation';
import { useCloseForm } from '../../../hooks/useCloseForm';
import { useConfirm } from '../../../hooks/useConfirm';
import { useCurrentUser, useIsCaregiver } from '../../../hooks/useCurrentUser';
import { accountText } from '../../../i18n/account';

const text = accountText.edit;

export function EditProfileScreen() {
  const user = useCurrentUser();
  const requestConfirmation = useConfirm();
  const isCaregiver = useIsCaregiver();
  const caregiverProfile = useOwnCaregiverProfile().data;
  const isVerified = caregiverProfile && isIdentityApproved(caregiverProfile);
  // Until the caregiver profile has loaded, a move may or may not pause hosting.
  const mayBeHosting = isCaregiver && caregiverProfile?.home !== null;

  const { form, showSaveError } = useProfileForm({
    name: user.name,
    phone: formatPhone(user.phone),
    photoUrl: user.photoUrl,
    home: getHomeAddress(user),
  });

  const closeForm = useCloseForm(form.formState.isDirty);
  const updateProfile = useActionMutation('accounts.updateProfile', {
    onSuccess: () => closeForm(text.saved),
    onError: showSaveError,
  });

  async function saveProfile(profile: ProfileValues) {
    const pausesHosting = mayBeHosting && !shallowEqual(profile.home, getHomeAddress(user));
    if (pausesHosting && !(await requestConfirmation(text.moveConfirmation))) return;
    updateProfile.mutate(profile);
  }

  return (
    <Page
      title={text.title}
      footer={
        <FormSaveButton form={form} isSaving={updateProfile.isPending} onSave={saveProfile} />
      }
    >
      <ProfileFields
        form={form}
        isCaregiver={isCaregiver}
        lockedName={isVerified ? user.name : undefined}
      />
    </Page>
  );
}
