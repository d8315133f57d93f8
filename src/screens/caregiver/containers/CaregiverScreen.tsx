import type { StaticScreenProps } from '@react-navigation/native';

import { Page } from '../../../components/ui/Page';

export function CaregiverScreen(_props: StaticScreenProps<{ caregiverId: string }>) {
  return <Page title="Perfil" />;
}
