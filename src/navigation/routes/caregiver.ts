import { setupStepText, setupText } from '../../i18n/caregiverSetup';
import { AvailabilityScreen } from '../../screens/availability/containers/AvailabilityScreen';
import { AboutStepScreen } from '../../screens/caregiver-setup/containers/AboutStepScreen';
import { CaregiverSetupScreen } from '../../screens/caregiver-setup/containers/CaregiverSetupScreen';
import { HomeStepScreen } from '../../screens/caregiver-setup/containers/HomeStepScreen';
import { IdentityStepScreen } from '../../screens/caregiver-setup/containers/IdentityStepScreen';
import { PledgeStepScreen } from '../../screens/caregiver-setup/containers/PledgeStepScreen';
import { PreviewScreen } from '../../screens/caregiver-setup/containers/PreviewScreen';
import { ServicesStepScreen } from '../../screens/caregiver-setup/containers/ServicesStepScreen';

export const caregiverRoutes = {
  CaregiverSetup: {
    screen: CaregiverSetupScreen,
    linking: 'alta',
    options: { title: setupText.title },
  },
  SetupAbout: {
    screen: AboutStepScreen,
    linking: 'alta/sobre-mi',
    options: { title: setupStepText.about.title },
  },
  SetupIdentity: {
    screen: IdentityStepScreen,
    linking: 'alta/identidad',
    options: { title: setupStepText.identity.title },
  },
  SetupHome: {
    screen: HomeStepScreen,
    linking: 'alta/hogar',
    options: { title: setupStepText.home.title },
  },
  SetupPledge: {
    screen: PledgeStepScreen,
    linking: 'alta/compromiso',
    options: { title: setupStepText.pledge.title },
  },
  SetupServices: {
    screen: ServicesStepScreen,
    linking: 'alta/servicios',
    options: { title: setupStepText.services.title },
  },
  SetupCalendar: {
    screen: AvailabilityScreen,
    linking: 'alta/calendario',
    options: { title: setupStepText.calendar.title },
  },
  SetupPreview: {
    screen: PreviewScreen,
    linking: 'alta/vista-previa',
    options: { title: setupText.preview.title },
  },
};
