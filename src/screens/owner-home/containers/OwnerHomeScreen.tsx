import { Page } from '../../../components/ui/Page';

export function OwnerHomeScreen() {
  return <Page title="Inicio" />;
}
