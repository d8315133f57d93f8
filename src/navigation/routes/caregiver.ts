import { CaregiverSetupScreen } from '../../screens/caregiver-setup/containers/CaregiverSetupScreen';

export const caregiverRoutes = {
  CaregiverSetup: {
    screen: CaregiverSetupScreen,
    linking: 'alta',
    options: { title: 'Tu perfil de cuidado' },
  },
};
