import { Page } from '../../../components/ui/Page';

export function MyProfileScreen() {
  return <Page title="Perfil" />;
}
