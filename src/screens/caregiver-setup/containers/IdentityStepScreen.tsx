import { useState } from 'react';

import { isIdentityApproved, type Verification } from '../../../../domain/verification';
import { OwnCaregiverLoader } from '../../../components/caregiver/OwnCaregiverLoader';
import { SupportButton } from '../../../components/SupportButton';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import { Page } from '../../../components/ui/Page';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { identityStepText as text, setupStepText } from '../../../i18n/caregiverSetup';
import { discardMedia } from '../../../services/media';
import { IdentityPhotoCard } from '../components/IdentityPhotoCard';
import { UserDetailCard } from './UserDetailCard';
import { StepFormPage } from './StepFormPage';
import { useStepSave } from './useStepSave';

const { title } = setupStepText.identity;

/** Tracks the uploads of one photo. The latest is current, and the earlier ones are replaced. */
function usePhotoVersions(savedUrl: string | null) {
  const [urls, setUrls] = useState(savedUrl ? [savedUrl] : []);
  const url = urls.at(-1) ?? null;
  return {
    url,
    isChanged: url !== savedUrl,
    replacedUrls: urls.slice(0, -1),
    addUrls: (newUrls: string[]) => setUrls((previous) => [...previous, ...newUrls]),
  };
}

function IdentityForm({ verification }: { verification: Verification }) {
  const { name } = useCurrentUser();
  const idPhoto = usePhotoVersions(verification.idPhotoUrl);
  const selfie = usePhotoVersions(verification.selfieUrl);
  const { saveStep, isSaving } = useStepSave(
    'caregivers.saveIdentity',
    idPhoto.isChanged || selfie.isChanged,
    () => [...idPhoto.replacedUrls, ...selfie.replacedUrls].forEach(discardMedia),
  );

  const photos =
    idPhoto.url && selfie.url ? { idPhotoUrl: idPhoto.url, selfieUrl: selfie.url } : null;

  return (
    <StepFormPage
      title={title}
      isSaving={isSaving}
      disabledReason={photos ? null : text.photoMissing}
      onSave={() => photos && saveStep(photos)}
    >
      <Notice icon="lock-closed" text={text.privacy} />
      <UserDetailCard icon="person-outline" label={text.nameLabel} value={name} />
      <IdentityPhotoCard kind="idPhoto" url={idPhoto.url} onUploaded={idPhoto.addUrls} />
      <IdentityPhotoCard kind="selfie" url={selfie.url} onUploaded={selfie.addUrls} />
    </StepFormPage>
  );
}

function LockedIdentity() {
  return (
    <Page title={title}>
      <EmptyState icon="shield-checkmark" title={text.lockedTitle} text={text.lockedText}>
        <SupportButton />
      </EmptyState>
    </Page>
  );
}

export function IdentityStepScreen() {
  return (
    <OwnCaregiverLoader title={title}>
      {({ profile, verification }) =>
        isIdentityApproved(profile) ? (
          <LockedIdentity />
        ) : (
          <IdentityForm verification={verification} />
        )
      }
    </OwnCaregiverLoader>
  );
}
