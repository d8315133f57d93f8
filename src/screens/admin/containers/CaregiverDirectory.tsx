import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import type { CaregiverProfile } from '../../../../domain/caregiver';
import { caregiverQuerySchema } from '../../../../domain/contract/adminCaregivers';
import { CaregiverRow, describeCaregiverStatus } from '../../../components/admin/CaregiverRow';
import { PagedList } from '../../../components/admin/PagedList';
import { FormTextField } from '../../../components/form/FormTextField';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { ResourceView } from '../../../components/ui/ResourceView';
import { Section } from '../../../components/ui/Section';
import { useActionQuery } from '../../../hooks/useActionQuery';
import { useZodForm } from '../../../hooks/useZodForm';
import { caregiverDirectoryText as text } from '../../../i18n/adminCaregivers';
import { formatArea } from '../../../i18n/format';
import { createSuspendedCaregiversQuery } from '../../../services/admin';

function ProfileRow({ name, profile }: { name: string; profile: CaregiverProfile }) {
  const navigation = useNavigation();
  return (
    <CaregiverRow
      name={name}
      detail={formatArea(profile)}
      photoUrl={profile.photoUrl}
      chip={describeCaregiverStatus(profile)}
      onPress={() => navigation.navigate('AdminCaregiver', { caregiverId: profile.userId })}
    />
  );
}

function SearchResults({ query }: { query: string }) {
  // Disabled while another screen is on top, so that it fetches again after a suspension there.
  const results = useActionQuery('admin.findCaregivers', useIsFocused() ? { query } : null);
  return (
    <Section title={text.results}>
      <ResourceView resource={results}>
        {({ matches, hasMore }) => (
          <>
            {matches.length === 0 && <AppText color="secondary">{text.noResults}</AppText>}
            {matches.map(({ fullName, profile }) => (
              <ProfileRow key={profile.userId} name={fullName} profile={profile} />
            ))}
            {hasMore && <Notice tone="neutral" text={text.moreResults} />}
          </>
        )}
      </ResourceView>
    </Section>
  );
}

function SuspendedCaregivers() {
  return (
    <Section title={text.suspendedTitle}>
      <PagedList
        query={createSuspendedCaregiversQuery()}
        emptyState={<AppText color="secondary">{text.noneSuspended}</AppText>}
      >
        {(profiles) =>
          profiles.map((profile) => (
            <ProfileRow key={profile.userId} name={profile.displayName} profile={profile} />
          ))
        }
      </PagedList>
    </Section>
  );
}

/** Finds a caregiver by name or phone, and lists the suspended ones. */
export function CaregiverDirectory() {
  const { control, handleSubmit } = useZodForm(caregiverQuerySchema, { query: '' });
  const [submittedQuery, setSubmittedQuery] = useState<string | null>(null);
  const submitQuery = handleSubmit(({ query }) => {
    Keyboard.dismiss();
    setSubmittedQuery(query);
  });

  return (
    <View className="max-w-column gap-5">
      <View className="gap-3">
        <FormTextField
          control={control}
          name="query"
          label={text.searchLabel}
          hint={text.searchHint}
          autoCorrect={false}
          enterKeyHint="search"
          onSubmitEditing={() => submitQuery()}
        />
        <Button size="compact" icon="search" label={text.search} onPress={submitQuery} />
      </View>
      {submittedQuery !== null && <SearchResults query={submittedQuery} />}
      <SuspendedCaregivers />
    </View>
  );
}
