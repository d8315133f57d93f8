import { Page } from '../../../components/ui/Page';

export function DogsScreen() {
  return <Page title="Mis perros" />;
}
