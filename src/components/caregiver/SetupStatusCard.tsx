import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { buildChecklist, getSearchVisibility } from '../../../domain/onboarding';
import type { Day } from '../../../domain/time';
import {
  isIdentityApproved,
  type CaregiverDocuments,
  type VerificationState,
} from '../../../domain/verification';
import { setupStatusText as text } from '../../i18n/caregiverSetup';
import { SupportButton } from '../SupportButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { BulletList } from './BulletList';
import { SetupProgress } from './SetupProgress';

const LEVEL_ICONS = {
  hidden: { name: 'eye-off', color: 'warning' },
  walksOnly: { name: 'walk', color: 'warning' },
  visible: { name: 'shield-checkmark', color: 'brand' },
} as const;

function describePendingSubmission({ profile, verification }: VerificationState): string {
  if (verification.previousHome) return text.pendingMoveText;
  return profile.home ? text.pendingChangesText : text.pendingText;
}

function SubmissionNotice({ profile, verification }: VerificationState) {
  if (verification.status === 'pending') {
    const detail = describePendingSubmission({ profile, verification });
    return <Notice tone="warning" icon="hourglass" title={text.pendingTitle} text={detail} />;
  }
  if (verification.rejectReason === null) return null;

  const title = isIdentityApproved(profile) ? text.rejectedHomeTitle : text.rejectedTitle;
  return (
    <Notice tone="danger" icon="alert-circle" title={title} text={verification.rejectReason} />
  );
}

interface SetupStatusCardProps extends PropsWithChildren {
  documents: CaregiverDocuments;
  today: Day;
}

/** Whether the profile is in search, what keeps it out, and its review. `children` are actions. */
export function SetupStatusCard({ documents, today, children }: SetupStatusCardProps) {
  const { level, blockers } = getSearchVisibility(documents, today);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2.5">
        <Icon {...LEVEL_ICONS[level]} />
        <AppText role="heading" aria-level={2} variant="bodyStrong" className="flex-1">
          {text.levels[level]}
        </AppText>
      </View>
      {level === 'visible' ? (
        <AppText variant="small" color="secondary">
          {text.visibleDetail}
        </AppText>
      ) : (
        <BulletList items={blockers.map((blocker) => text.blockers[blocker])} />
      )}
      <SubmissionNotice {...documents} />
      <SetupProgress checklist={buildChecklist(documents, today)} />
      {documents.profile.suspended ? <SupportButton /> : children}
    </Card>
  );
}
