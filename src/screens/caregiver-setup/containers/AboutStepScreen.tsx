import { bioSchema } from '../../../../domain/contract/caregivers';
import { BulletList } from '../../../components/caregiver/BulletList';
import { OwnCaregiverLoader } from '../../../components/caregiver/OwnCaregiverLoader';
import { FormTextField } from '../../../components/form/FormTextField';
import { FormSaveButton } from '../../../components/form/SaveButton';
import { AppText } from '../../../components/ui/AppText';
import { Page } from '../../../components/ui/Page';
import { Section } from '../../../components/ui/Section';
import { useZodForm } from '../../../hooks/useZodForm';
import { aboutStepText as text, setupStepText } from '../../../i18n/caregiverSetup';
import { useStepSave } from './useStepSave';

const { title } = setupStepText.about;
const BIO_FIELD_HEIGHT = 176;

function AboutForm({ bio }: { bio: string }) {
  const form = useZodForm(bioSchema, { bio });
  const { saveStep, isSaving } = useStepSave('caregivers.saveBio', form.formState.isDirty);

  return (
    <Page
      title={title}
      footer={<FormSaveButton form={form} isSaving={isSaving} onSave={saveStep} />}
    >
      <AppText color="secondary">{text.intro}</AppText>
      <FormTextField
        multiline
        control={form.control}
        name="bio"
        label={text.label}
        hint={text.hint}
        placeholder={text.placeholder}
        style={{ height: BIO_FIELD_HEIGHT }}
      />
      <Section title={text.ideasTitle}>
        <BulletList items={text.ideas} />
      </Section>
    </Page>
  );
}

export function AboutStepScreen() {
  return (
    <OwnCaregiverLoader title={title}>
      {({ profile }) => <AboutForm bio={profile.bio} />}
    </OwnCaregiverLoader>
  );
}
