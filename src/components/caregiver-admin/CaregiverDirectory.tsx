import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import {
  caregiverQuerySchema,
  type CaregiverMatch,
} from '../../../domain/contract/adminCaregivers';
import { useActionQuery } from '../../hooks/useActionQuery';
import { useListener } from '../../hooks/useListener';
import { useZodForm } from '../../hooks/useZodForm';
import { caregiverDirectoryText as text } from '../../i18n/adminCaregivers';
import { formatArea } from '../../i18n/format';
import {
  createSuspendedCaregiversSource,
  OPERATOR_LIST_LIMIT,
} from '../../services/operatorSources';
import { FormTextField } from '../form/FormTextField';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ResourceView } from '../ui/ResourceView';
import { Section } from '../ui/Section';
import { CaregiverRow, describeCaregiverStatus } from './CaregiverRow';

function CaregiverList({ matches, emptyText }: { matches: CaregiverMatch[]; emptyText: string }) {
  const navigation = useNavigation();
  if (matches.length === 0) return <AppText color="secondary">{emptyText}</AppText>;

  return matches.map(({ fullName, profile }) => (
    <CaregiverRow
      key={profile.userId}
      name={fullName}
      detail={formatArea(profile)}
      photoUrl={profile.photoUrl}
      chip={describeCaregiverStatus(profile)}
      onPress={() => navigation.navigate('AdminCaregiver', { caregiverId: profile.userId })}
    />
  ));
}

/** Finds a caregiver by name or phone, and lists the suspended ones. */
export function CaregiverDirectory() {
  const { control, handleSubmit } = useZodForm(caregiverQuerySchema, { query: '' });
  const [input, setInput] = useState<{ query: string } | null>(null);
  // Disabled while another screen is on top, so that it fetches again after a suspension there.
  const results = useActionQuery('admin.findCaregivers', useIsFocused() ? input : null);
  const suspended = useListener(createSuspendedCaregiversSource());
  const submitQuery = handleSubmit((values) => setInput(values));

  return (
    <View className="gap-5">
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

      {input && (
        <Section title={text.results}>
          <ResourceView resource={results}>
            {({ matches }) => <CaregiverList matches={matches} emptyText={text.noResults} />}
          </ResourceView>
          {results.data?.hasMore && <Notice tone="neutral" text={text.moreResults} />}
        </Section>
      )}

      <Section title={text.suspendedTitle}>
        <ResourceView resource={suspended}>
          {(profiles) => (
            <CaregiverList
              matches={profiles.map((profile) => ({ fullName: profile.displayName, profile }))}
              emptyText={text.noneSuspended}
            />
          )}
        </ResourceView>
        {suspended.data?.length === OPERATOR_LIST_LIMIT && (
          <Notice tone="neutral" text={text.moreSuspended} />
        )}
      </Section>
    </View>
  );
}
