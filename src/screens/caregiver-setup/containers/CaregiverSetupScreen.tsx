import { Page } from '../../../components/ui/Page';

export function CaregiverSetupScreen() {
  return <Page title="Tu perfil de cuidado" />;
}
