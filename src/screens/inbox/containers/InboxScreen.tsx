import { Page } from '../../../components/ui/Page';

export function InboxScreen() {
  return <Page title="Mensajes" />;
}
