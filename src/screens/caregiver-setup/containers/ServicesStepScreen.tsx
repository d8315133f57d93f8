import { View } from 'react-native';

import { hasStayRates, type Caregiver } from '../../../../domain/caregiver';
import { isStay, SERVICES } from '../../../../domain/schedule';
import { OwnCaregiverLoader } from '../../../components/caregiver/OwnCaregiverLoader';
import { FormSaveButton } from '../../../components/form/SaveButton';
import { AppText } from '../../../components/ui/AppText';
import { Notice } from '../../../components/ui/Notice';
import { Page } from '../../../components/ui/Page';
import { Section } from '../../../components/ui/Section';
import { useZodForm } from '../../../hooks/useZodForm';
import { servicesText as text } from '../../../i18n/caregiverServices';
import { setupStepText } from '../../../i18n/caregiverSetup';
import { DogLimitsFields } from '../components/DogLimitsFields';
import { ServiceRatesFields } from '../components/ServiceRatesFields';
import { WalkAreasField } from '../components/WalkAreasField';
import { buildServicesFormValues, servicesFormSchema } from '../servicesForm';
import { useStepSave } from './useStepSave';

const { title } = setupStepText.services;

function ServicesForm({ caregiver }: { caregiver: Caregiver }) {
  const form = useZodForm(servicesFormSchema, buildServicesFormValues(caregiver));
  const { saveStep, isSaving } = useStepSave('caregivers.saveServices', form.formState.isDirty);

  return (
    <Page
      title={title}
      footer={<FormSaveButton form={form} isSaving={isSaving} onSave={saveStep} />}
    >
      <AppText color="secondary">{text.intro}</AppText>
      <View className="gap-3">
        {SERVICES.map((service) => (
          <ServiceRatesFields key={service} control={form.control} service={service}>
            {service === 'walk' && <WalkAreasField control={form.control} />}
            {isStay(service) && !caregiver.profile.home && (
              <Notice tone="neutral" icon="home-outline" text={text.needsHome} />
            )}
          </ServiceRatesFields>
        ))}
      </View>
      <Section title={text.limitsTitle}>
        <DogLimitsFields control={form.control} hasSavedCapacity={hasStayRates(caregiver.rates)} />
      </Section>
    </Page>
  );
}

export function ServicesStepScreen() {
  return (
    <OwnCaregiverLoader title={title}>
      {(documents) => <ServicesForm caregiver={documents} />}
    </OwnCaregiverLoader>
  );
}
