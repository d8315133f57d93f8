import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import type { Instant } from '../../../../domain/time';
import { getDraftHome } from '../../../../domain/verification';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Page } from '../../../components/ui/Page';
import { ResourceView } from '../../../components/ui/ResourceView';
import { adminVerificationText as text } from '../../../i18n/adminCaregivers';
import { SubmissionView } from '../components/SubmissionView';
import { DecisionButtons } from './DecisionButtons';
import { useCaregiverRecord } from './useCaregiverRecord';

export function AdminVerificationScreen({ route }: StaticScreenProps<{ caregiverId: string }>) {
  const { caregiverId } = route.params;
  const navigation = useNavigation();
  const record = useCaregiverRecord(caregiverId);
  const verification = record.data?.verification;
  const hasHome = Boolean(verification && getDraftHome(verification));
  const pendingVersion = verification?.status === 'pending' ? verification.submittedAt : null;

  // The listener must not replace the submission unnoticed, so the operator opens each version.
  const [openedVersion, setOpenedVersion] = useState<Instant | null>(null);
  if (openedVersion === null && pendingVersion !== null) setOpenedVersion(pendingVersion);
  const canDecide = pendingVersion !== null && pendingVersion === openedVersion;

  return (
    <Page
      wide
      title={text.title}
      subtitle={verification?.fullName}
      footer={
        canDecide && (
          <DecisionButtons
            caregiverId={caregiverId}
            submittedAt={pendingVersion}
            hasHome={hasHome}
          />
        )
      }
    >
      <ResourceView resource={record}>
        {(documents) => {
          if (canDecide) return <SubmissionView {...documents} />;
          return pendingVersion === null ? (
            <EmptyState
              icon="checkmark-done"
              title={text.notPendingTitle}
              text={text.notPendingText}
            >
              <Button
                variant="secondary"
                label={text.openCaregiver}
                onPress={() =>
                  navigation.navigate('AdminCaregiver', { caregiverId }, { pop: true })
                }
              />
            </EmptyState>
          ) : (
            <EmptyState
              tone="warning"
              icon="refresh"
              title={text.changedTitle}
              text={text.changedText}
            >
              <Button label={text.reviewLatest} onPress={() => setOpenedVersion(pendingVersion)} />
            </EmptyState>
          );
        }}
      </ResourceView>
    </Page>
  );
}
