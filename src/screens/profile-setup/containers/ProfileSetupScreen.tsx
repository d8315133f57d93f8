import { Page } from '../../../components/ui/Page';

export function ProfileSetupScreen() {
  return <Page title="Tu perfil" />;
}
