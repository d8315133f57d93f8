import { StackActions, useNavigation } from '@react-navigation/native';
import { Controller } from 'react-hook-form';

import type { HomeFacts } from '../../../../domain/caregiver';
import { homeSchema } from '../../../../domain/contract/caregivers';
import type { VerificationState } from '../../../../domain/verification';
import { OwnCaregiverLoader } from '../../../components/caregiver/OwnCaregiverLoader';
import { FormSaveButton } from '../../../components/form/SaveButton';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Page } from '../../../components/ui/Page';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useZodForm } from '../../../hooks/useZodForm';
import { homeStepText as text, setupStepText } from '../../../i18n/caregiverSetup';
import { HomeFactsFields, type HomeValues } from '../components/HomeFactsFields';
import { HomePhotosField } from '../components/HomePhotosField';
import { UserDetailCard } from './UserDetailCard';
import { useStepSave } from './useStepSave';

const { title } = setupStepText.home;

// The choices start empty, so that the profile states none that the caregiver did not pick.
const INITIAL_FACTS: Partial<HomeFacts> = {
  type: undefined,
  outdoorSpace: undefined,
  sleepingArea: undefined,
  hasChildren: false,
  otherPets: '',
  maxHoursAlone: 2,
};

function HomeNotice({ profile, verification }: VerificationState) {
  const navigation = useNavigation();
  if (verification.previousHome) return <Notice tone="warning" text={text.moved} />;
  if (profile.home) return <Notice text={text.changesNeedReview} />;
  if (verification.homeFacts) return null;
  return (
    <Notice text={text.intro}>
      <Button
        variant="secondary"
        size="compact"
        label={text.walksOnly}
        onPress={() => navigation.dispatch(StackActions.replace('SetupServices'))}
      />
    </Notice>
  );
}

function HomeForm({ profile, verification }: VerificationState) {
  const { homeAddress } = useCurrentUser();
  const form = useZodForm<HomeValues, HomeValues>(homeSchema, {
    facts: verification.homeFacts ?? INITIAL_FACTS,
    photoUrls: verification.homePhotoUrls,
  });
  const { saveStep, isSaving } = useStepSave('caregivers.saveHome', form.formState.isDirty);

  return (
    <Page
      title={title}
      footer={<FormSaveButton form={form} isSaving={isSaving} onSave={saveStep} />}
    >
      <HomeNotice profile={profile} verification={verification} />
      <UserDetailCard icon="location-outline" label={text.addressLabel} value={homeAddress} />
      <Controller
        control={form.control}
        name="photoUrls"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <HomePhotosField urls={value} error={error?.message} onChange={onChange} />
        )}
      />
      <HomeFactsFields control={form.control} />
    </Page>
  );
}

export function HomeStepScreen() {
  return (
    <OwnCaregiverLoader title={title}>
      {(documents) => <HomeForm {...documents} />}
    </OwnCaregiverLoader>
  );
}
