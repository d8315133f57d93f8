import {
  isIdentityApproved,
  listChangedFacts,
  type VerificationState,
} from '../../../../domain/verification';
import { adminVerificationText as text } from '../../../i18n/adminCaregivers';
import { describeHomeFacts, homeText } from '../../../i18n/caregiverProfile';

/** Lists how a submission differs from what was approved. A first submission has no changes. */
export function describeChanges({ profile, verification }: VerificationState): string[] {
  const { homeFacts, homePhotoUrls, previousHome } = verification;
  if (!isIdentityApproved(profile) || !homeFacts) return [];
  if (previousHome) return [text.changes.address(previousHome.address)];
  if (!profile.home) return [text.changes.newHome];

  const before = describeHomeFacts(profile.home.facts);
  const after = describeHomeFacts(homeFacts);
  const factChanges = listChangedFacts(profile.home.facts, homeFacts).map((name) =>
    text.changes.fact(homeText.labels[name], before[name], after[name]),
  );
  const hasSamePhotos = homePhotoUrls.join() === profile.home.photoUrls.join();
  return hasSamePhotos ? factChanges : [...factChanges, text.changes.photos];
}

/** Marks a photo that is new since the last approval, or that was approved at the old address. */
export function getPhotoCaption({ profile, verification }: VerificationState, url: string) {
  if (verification.previousHome) {
    return verification.previousHome.photoUrls.includes(url) ? text.reusedPhoto : text.newPhoto;
  }
  return profile.home && !profile.home.photoUrls.includes(url) ? text.newPhoto : undefined;
}
