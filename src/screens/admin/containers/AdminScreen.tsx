import { Page } from '../../../components/ui/Page';

export function AdminScreen() {
  return <Page title="Admin" />;
}
