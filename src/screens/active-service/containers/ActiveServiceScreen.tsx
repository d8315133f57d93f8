import type { StaticScreenProps } from '@react-navigation/native';

import { Page } from '../../../components/ui/Page';

export function ActiveServiceScreen(_props: StaticScreenProps<{ bookingId: string }>) {
  return <Page title="Servicio" />;
}
