import { Page } from '../../../components/ui/Page';

export function TodayScreen() {
  return <Page title="Hoy" />;
}
