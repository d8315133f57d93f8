import { Page } from '../../../components/ui/Page';

export function CaregiverSearchScreen() {
  return <Page title="Buscar" />;
}
