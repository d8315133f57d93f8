import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { getDraftHome, type Verification } from '../../../domain/verification';
import { usePendingVerifications } from '../../hooks/caregiver/usePendingVerifications';
import { useServerTime } from '../../hooks/useServerTime';
import { verificationQueueText as text } from '../../i18n/adminCaregivers';
import { OPERATOR_LIST_LIMIT } from '../../services/operatorSources';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { ResourceView } from '../ui/ResourceView';
import { CaregiverRow } from './CaregiverRow';

function describeSubmission(verification: Verification): string {
  if (verification.previousHome) return text.kinds.move;
  return getDraftHome(verification) ? text.kinds.home : text.kinds.identity;
}

export function VerificationQueue() {
  const navigation = useNavigation();
  const now = useServerTime();
  const queue = usePendingVerifications();

  return (
    <ResourceView resource={queue}>
      {(verifications) => (
        <View className="gap-3">
          {verifications.length === 0 && (
            <EmptyState icon="shield-checkmark" title={text.emptyTitle} text={text.emptyText} />
          )}
          {verifications.map((verification) => (
            <CaregiverRow
              key={verification.userId}
              name={verification.fullName}
              detail={text.submitted(now - (verification.submittedAt ?? now))}
              photoUrl={verification.selfieUrl}
              chip={{ tone: 'warning', label: describeSubmission(verification) }}
              onPress={() =>
                navigation.navigate('AdminVerification', { caregiverId: verification.userId })
              }
            />
          ))}
          {verifications.length === OPERATOR_LIST_LIMIT && (
            <Notice tone="neutral" text={text.truncated(OPERATOR_LIST_LIMIT)} />
          )}
        </View>
      )}
    </ResourceView>
  );
}
