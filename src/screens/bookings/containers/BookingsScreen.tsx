import { Page } from '../../../components/ui/Page';

export function BookingsScreen() {
  return <Page title="Reservas" />;
}
