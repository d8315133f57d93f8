import { toPublicCaregiver } from '../../../../domain/availability';
import { getBookableRates } from '../../../../domain/caregiver';
import { toDay } from '../../../../domain/time';
import { getDraftHome, type CaregiverDocuments } from '../../../../domain/verification';
import { CaregiverDetails } from '../../../components/caregiver/CaregiverDetails';
import { Notice } from '../../../components/ui/Notice';
import { Page } from '../../../components/ui/Page';
import { ResourceView } from '../../../components/ui/ResourceView';
import { useOwnCaregiver } from '../../../hooks/caregiver/useOwnCaregiver';
import { useServerTime } from '../../../hooks/useServerTime';
import { setupText } from '../../../i18n/caregiverSetup';

const text = setupText.preview;

/** Shows the draft home and the rates that its approval will publish, but no unearned badge. */
function Preview({ documents }: { documents: CaregiverDocuments }) {
  const now = useServerTime();
  const draftHome = getDraftHome(documents.verification);
  const home = draftHome && { ...draftHome, reviewedAt: now };
  const rates = getBookableRates({ ...documents.profile, home }, documents.rates);

  return (
    <>
      {documents.verification.status !== 'approved' && <Notice icon="eye" text={text.unapproved} />}
      <CaregiverDetails
        caregiver={{ ...toPublicCaregiver(documents, toDay(now)), rates }}
        draftHome={draftHome}
      />
    </>
  );
}

export function PreviewScreen() {
  return (
    <Page title={text.title}>
      <ResourceView resource={useOwnCaregiver()}>
        {(documents) => <Preview documents={documents} />}
      </ResourceView>
    </Page>
  );
}
