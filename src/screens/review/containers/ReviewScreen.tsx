import type { StaticScreenProps } from '@react-navigation/native';

import { Page } from '../../../components/ui/Page';

export function ReviewScreen(_props: StaticScreenProps<{ bookingId: string; stars?: number }>) {
  return <Page title="Reseña" />;
}
