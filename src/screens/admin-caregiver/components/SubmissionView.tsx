import type { User } from '../../../../domain/user';
import {
  getDraftHome,
  isIdentityApproved,
  type VerificationState,
} from '../../../../domain/verification';
import { TwoColumns } from '../../../components/admin/TwoColumns';
import { AppText } from '../../../components/ui/AppText';
import { Chip } from '../../../components/ui/Chip';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { adminVerificationText as text } from '../../../i18n/adminCaregivers';
import { HomeDetails } from './HomeDetails';
import { IdentityPhotos } from './IdentityPhotos';
import { describeChanges, getPhotoCaption } from './submissionChanges';

interface SubmissionProps extends VerificationState {
  user: User;
}

function IdentitySection({ profile, verification }: VerificationState) {
  const isApproved = isIdentityApproved(profile);
  return (
    <Section
      title={text.identity}
      action={isApproved && <Chip tone="brand" icon="checkmark" label={text.alreadyApproved} />}
    >
      {!isApproved && (
        <AppText color="secondary">{text.identityGuide(verification.fullName)}</AppText>
      )}
      <IdentityPhotos verification={verification} />
    </Section>
  );
}

function HomeSection({ user, ...state }: SubmissionProps) {
  const home = getDraftHome(state.verification);
  return (
    <Section title={text.home}>
      {home ? (
        <HomeDetails
          user={user}
          home={home}
          getPhotoCaption={(url) => getPhotoCaption(state, url)}
        />
      ) : (
        <Notice tone="neutral" icon="walk" text={text.noHome} />
      )}
    </Section>
  );
}

/** Everything that one decision covers. */
export function SubmissionView(submission: SubmissionProps) {
  const changes = describeChanges(submission);

  return (
    <>
      {changes.length > 0 && (
        <Notice tone="warning" title={text.changes.title} text={changes.join('\n')} />
      )}
      <TwoColumns
        first={<IdentitySection {...submission} />}
        second={<HomeSection {...submission} />}
      />
    </>
  );
}
