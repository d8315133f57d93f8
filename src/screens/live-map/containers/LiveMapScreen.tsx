import type { StaticScreenProps } from '@react-navigation/native';

import { Page } from '../../../components/ui/Page';

export function LiveMapScreen(_props: StaticScreenProps<{ bookingId: string }>) {
  return <Page title="En vivo" />;
}
