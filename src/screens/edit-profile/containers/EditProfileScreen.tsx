import { Page } from '../../../components/ui/Page';

export function EditProfileScreen() {
  return <Page title="Editar perfil" />;
}
