import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { SignOutButton } from '../../../components/account/SignOutButton';
import { RowLabel } from '../../../components/form/RowLabel';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Page } from '../../../components/ui/Page';
import { RatingLabel } from '../../../components/ui/RatingLabel';
import { Section } from '../../../components/ui/Section';
import { useAccount } from '../../../hooks/account/useAccount';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { accountText } from '../../../i18n/account';
import { commonText } from '../../../i18n/common';
import { dogsText } from '../../../i18n/dogs';
import { ProfileHeader } from '../components/ProfileHeader';
import { HelpSection } from './HelpSection';
import { RoleSection } from './RoleSection';
import { ThemeSection } from './ThemeSection';

const text = accountText.profile;

export function MyProfileScreen() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const account = useAccount().data;

  return (
    <Page
      title={commonText.tabs.Profile}
      headerContent={<ProfileHeader user={user} account={account} />}
    >
      <View className="gap-3">
        <LinkRow
          icon="person-outline"
          title={accountText.edit.title}
          subtitle={text.editSubtitle}
          onPress={() => navigation.navigate('EditProfile')}
        />
        {user.roles.includes('owner') && (
          <LinkRow
            icon="paw-outline"
            title={dogsText.listTitle}
            subtitle={text.dogsSubtitle}
            onPress={() => navigation.navigate('Dogs')}
          />
        )}
        {user.roles.includes('caregiver') && (
          <LinkRow
            icon="shield-checkmark-outline"
            {...text.caregiverSetup}
            onPress={() => navigation.navigate('CaregiverSetup')}
          />
        )}
        {user.ownerRating.ratingCount > 0 && (
          <Card className="flex-row items-center gap-3">
            <RowLabel {...text.ownerRating} />
            <RatingLabel rating={user.ownerRating} />
          </Card>
        )}
      </View>
      <RoleSection />
      <ThemeSection />
      <HelpSection />
      <Section title={text.accountTitle}>
        <SignOutButton variant="secondary" />
        <Button
          variant="dangerOutline"
          size="compact"
          icon="trash-outline"
          label={accountText.deletion.title}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Section>
    </Page>
  );
}
