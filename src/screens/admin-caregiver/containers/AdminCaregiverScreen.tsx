import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { isIdentityApproved } from '../../../../domain/verification';
import { SubjectAuditLog } from '../../../components/admin/SubjectAuditLog';
import { TwoColumns } from '../../../components/admin/TwoColumns';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Page } from '../../../components/ui/Page';
import { ResourceView } from '../../../components/ui/ResourceView';
import { Section } from '../../../components/ui/Section';
import { adminCaregiverText as text } from '../../../i18n/adminCaregivers';
import { CaregiverContactCard } from '../components/CaregiverContactCard';
import { HomeDetails } from '../components/HomeDetails';
import { IdentityPhotos } from '../components/IdentityPhotos';
import { OpenBookings } from './OpenBookings';
import { SuspensionButton } from './SuspensionButton';
import { useCaregiverRecord } from './useCaregiverRecord';

export function AdminCaregiverScreen({ route }: StaticScreenProps<{ caregiverId: string }>) {
  const { caregiverId } = route.params;
  const navigation = useNavigation();
  const record = useCaregiverRecord(caregiverId);

  return (
    <Page
      wide
      title={text.title}
      footer={record.data && <SuspensionButton profile={record.data.profile} />}
    >
      <ResourceView resource={record}>
        {({ user, profile, verification }) => (
          <TwoColumns
            first={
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
                <SubjectAuditLog subjectId={caregiverId} />
              </>
            }
            second={
              <>
                {isIdentityApproved(profile) && (
                  <Section title={text.approvedIdentity}>
                    <IdentityPhotos verification={verification} />
                  </Section>
                )}
                {profile.home && (
                  <Section title={text.approvedHome}>
                    <HomeDetails user={user} home={profile.home} />
                  </Section>
                )}
              </>
            }
          />
        )}
      </ResourceView>
    </Page>
  );
}
