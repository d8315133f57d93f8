import type { StaticScreenProps } from '@react-navigation/native';

import { Page } from '../../../components/ui/Page';

export function ThreadScreen(_props: StaticScreenProps<{ threadId: string }>) {
  return <Page title="Chat" />;
}
