import { DataCredits } from '../../../components/places/DataCredits';
import { Page } from '../../../components/ui/Page';
import { accountText } from '../../../i18n/account';

export function CreditsScreen() {
  return (
    <Page title={accountText.creditsTitle}>
      <DataCredits />
    </Page>
  );
}
