import { useNavigation } from '@react-navigation/native';

import { getDraftHome, type Verification } from '../../../../domain/verification';
import { CaregiverRow } from '../../../components/admin/CaregiverRow';
import { PagedList } from '../../../components/admin/PagedList';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useServerTime } from '../../../hooks/useServerTime';
import { verificationQueueText as text } from '../../../i18n/adminCaregivers';
import { createPendingVerificationsQuery } from '../../../services/admin';
import { CardGrid } from '../components/CardGrid';

function describeSubmission(verification: Verification): string {
  if (verification.previousHome) return text.kinds.move;
  return getDraftHome(verification) ? text.kinds.home : text.kinds.identity;
}

function SubmissionRow({ verification }: { verification: Verification }) {
  const navigation = useNavigation();
  const now = useServerTime();
  return (
    <CaregiverRow
      name={verification.fullName}
      detail={text.submitted(now - (verification.submittedAt ?? now))}
      photoUrl={verification.selfieUrl}
      chip={{ tone: 'warning', label: describeSubmission(verification) }}
      onPress={() => navigation.navigate('AdminVerification', { caregiverId: verification.userId })}
    />
  );
}

export function VerificationQueue() {
  return (
    <PagedList
      query={createPendingVerificationsQuery()}
      emptyState={
        <EmptyState icon="shield-checkmark" title={text.emptyTitle} text={text.emptyText} />
      }
    >
      {(verifications) => (
        <CardGrid
          items={verifications}
          renderItem={(verification) => <SubmissionRow verification={verification} />}
        />
      )}
    </PagedList>
  );
}
