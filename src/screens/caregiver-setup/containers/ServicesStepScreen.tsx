import { View } from 'react-native';

import { hasStayRates, type Caregiver } from '../../../../domain/caregiver';
import { isStay, SERVICES } from '../../../../domain/schedule';
import { OwnCaregiverLoader } from '../../../components/caregiver/OwnCaregiverLoader';
import { AppText } from '../../../components/ui/AppText';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { useZodForm } from '../../../hooks/useZodForm';
import { servicesText as text } from '../../../i18n/caregiverServices';
import { setupStepText } from '../../../i18n/caregiverSetup';
import { DogLimitsFields } from '../components/DogLimitsFields';
import { ServiceRatesFields } from '../components/ServiceRatesFields';
import { WalkAreasField } from '../components/WalkAreasField';
import { buildServicesFormValues, servicesFormSchema } from '../servicesForm';
import { StepFormPage } from './StepFormPage';
import { useStepSave } from './useStepSave';

const { title } = setupStepText.services;

function ServicesForm({ caregiver }: { caregiver: Caregiver }) {
  const { control, handleSubmit, formState } = useZodForm(
    servicesFormSchema,
    buildServicesFormValues(caregiver),
  );
  const { saveStep, isSaving, reportInvalidForm } = useStepSave(
    'caregivers.saveServices',
    formState.isDirty,
  );

  return (
    <StepFormPage
      title={title}
      isSaving={isSaving}
      onSave={handleSubmit((services) => saveStep(services), reportInvalidForm)}
    >
      <AppText color="secondary">{text.intro}</AppText>
      <View className="gap-3">
        {SERVICES.map((service) => (
          <ServiceRatesFields key={service} control={control} service={service}>
            {service === 'walk' && <WalkAreasField control={control} />}
            {isStay(service) && !caregiver.profile.home && (
              <Notice tone="neutral" icon="home-outline" text={text.needsHome} />
            )}
          </ServiceRatesFields>
        ))}
      </View>
      <Section title={text.limitsTitle}>
        <DogLimitsFields control={control} hasSavedCapacity={hasStayRates(caregiver.rates)} />
      </Section>
    </StepFormPage>
  );
}

export function ServicesStepScreen() {
  return (
    <OwnCaregiverLoader title={title}>
      {(documents) => <ServicesForm caregiver={documents} />}
    </OwnCaregiverLoader>
  );
}
