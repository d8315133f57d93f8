import { Page } from '../../../components/ui/Page';

export function WelcomeScreen() {
  return <Page title="Apapacho" />;
}
