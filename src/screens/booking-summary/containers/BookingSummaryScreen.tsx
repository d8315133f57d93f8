import type { StaticScreenProps } from '@react-navigation/native';

import { Page } from '../../../components/ui/Page';

export function BookingSummaryScreen(_props: StaticScreenProps<{ caregiverId: string }>) {
  return <Page title="Resumen" />;
}
