import { Page } from '../../../components/ui/Page';

export function AvailabilityScreen() {
  return <Page title="Calendario" />;
}
