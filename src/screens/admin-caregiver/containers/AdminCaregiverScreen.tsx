import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { SubjectAuditLog } from '../../../components/admin/SubjectAuditLog';
import { VerifiedChecks } from '../../../components/caregiver/VerifiedChecks';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Page } from '../../../components/ui/Page';
import { ResourceView } from '../../../components/ui/ResourceView';
import { adminCaregiverText as text } from '../../../i18n/adminCaregivers';
import { CaregiverContactCard } from '../components/CaregiverContactCard';
import { OpenBookings } from './OpenBookings';
import { SuspensionButton } from './SuspensionButton';
import { useCaregiverRecord } from './useCaregiverRecord';

export function AdminCaregiverScreen({ route }: StaticScreenProps<{ caregiverId: string }>) {
  const { caregiverId } = route.params;
  const navigation = useNavigation();
  const record = useCaregiverRecord(caregiverId);

  return (
    <Page
      title={text.title}
      footer={record.data && <SuspensionButton profile={record.data.profile} />}
    >
      <ResourceView resource={record}>
        {({ user, profile, verification }) => (
          <>
            <CaregiverContactCard user={user} profile={profile} />
            {verification.status === 'pending' && (
              <LinkRow
                tone="warning"
                icon="hourglass"
                title={text.pendingTitle}
                onPress={() => navigation.navigate('AdminVerification', { caregiverId })}
              />
            )}
            <OpenBookings profile={profile} />
            {profile.verifiedAt !== null && <VerifiedChecks profile={profile} />}
            <SubjectAuditLog subjectId={caregiverId} />
          </>
        )}
      </ResourceView>
    </Page>
  );
}
