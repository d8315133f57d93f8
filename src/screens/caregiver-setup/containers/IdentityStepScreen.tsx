import { useState } from 'react';

import { isIdentityApproved, type Verification } from '../../../../domain/verification';
import { OwnCaregiverLoader } from '../../../components/caregiver/OwnCaregiverLoader';
import { SaveButton } from '../../../components/form/SaveButton';
import { SupportButton } from '../../../components/SupportButton';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import { Page } from '../../../components/ui/Page';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { identityStepText as text, setupStepText } from '../../../i18n/caregiverSetup';
import { discardMedia } from '../../../services/media';
import { IdentityPhotoCard } from '../components/IdentityPhotoCard';
import { UserDetailCard } from './UserDetailCard';
import { useStepSave } from './useStepSave';

const { title } = setupStepText.identity;

/** Tracks the retakes of one photo. `url` is the latest version. */
function usePhotoVersions(savedUrl: string | null) {
  const [initialUrl] = useState(savedUrl);
  const [uploadedUrls, setUploadedUrls] = useState<string[]>([]);
  return {
    url: uploadedUrls.at(-1) ?? savedUrl,
    isChanged: uploadedUrls.length > 0,
    addUrls: (urls: string[]) => setUploadedUrls((previous) => [...previous, ...urls]),
    discardOtherVersions(keptUrl: string) {
      for (const url of [initialUrl, ...uploadedUrls]) {
        if (url !== null && url !== keptUrl) discardMedia(url);
      }
    },
  };
}

function IdentityForm({ verification }: { verification: Verification }) {
  const { name } = useCurrentUser();
  const idPhoto = usePhotoVersions(verification.idPhotoUrl);
  const selfie = usePhotoVersions(verification.selfieUrl);
  const { saveStep, isSaving } = useStepSave(
    'caregivers.saveIdentity',
    idPhoto.isChanged || selfie.isChanged,
    ({ idPhotoUrl, selfieUrl }) => {
      idPhoto.discardOtherVersions(idPhotoUrl);
      selfie.discardOtherVersions(selfieUrl);
    },
  );

  const photos =
    idPhoto.url && selfie.url ? { idPhotoUrl: idPhoto.url, selfieUrl: selfie.url } : null;

  return (
    <Page
      title={title}
      footer={
        <SaveButton
          isSaving={isSaving}
          disabledReason={photos ? null : text.photoMissing}
          onSave={() => photos && saveStep(photos)}
        />
      }
    >
      <Notice icon="lock-closed" text={text.privacy} />
      <UserDetailCard icon="person-outline" label={text.nameLabel} value={name} />
      <IdentityPhotoCard kind="idPhoto" url={idPhoto.url} onUploaded={idPhoto.addUrls} />
      <IdentityPhotoCard kind="selfie" url={selfie.url} onUploaded={selfie.addUrls} />
    </Page>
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
