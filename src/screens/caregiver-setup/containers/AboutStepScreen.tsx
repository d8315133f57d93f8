import { bioSchema } from '../../../../domain/contract/caregivers';
import { BulletList } from '../../../components/caregiver/BulletList';
import { OwnCaregiverLoader } from '../../../components/caregiver/OwnCaregiverLoader';
import { FormTextField } from '../../../components/form/FormTextField';
import { AppText } from '../../../components/ui/AppText';
import { Section } from '../../../components/ui/Section';
import { useZodForm } from '../../../hooks/useZodForm';
import { aboutStepText as text, setupStepText } from '../../../i18n/caregiverSetup';
import { StepFormPage } from './StepFormPage';
import { useStepSave } from './useStepSave';

const { title } = setupStepText.about;
const BIO_FIELD_HEIGHT = 176;

function AboutForm({ bio }: { bio: string }) {
  const { control, handleSubmit, formState } = useZodForm(bioSchema, { bio });
  const { saveStep, isSaving } = useStepSave('caregivers.saveBio', formState.isDirty);

  return (
    <StepFormPage
      title={title}
      isSaving={isSaving}
      onSave={handleSubmit((values) => saveStep(values))}
    >
      <AppText color="secondary">{text.intro}</AppText>
      <FormTextField
        multiline
        control={control}
        name="bio"
        label={text.label}
        hint={text.hint}
        placeholder={text.placeholder}
        style={{ height: BIO_FIELD_HEIGHT }}
      />
      <Section title={text.ideasTitle}>
        <BulletList items={text.ideas} />
      </Section>
    </StepFormPage>
  );
}

export function AboutStepScreen() {
  return (
    <OwnCaregiverLoader title={title}>
      {({ profile }) => <AboutForm bio={profile.bio} />}
    </OwnCaregiverLoader>
  );
}
