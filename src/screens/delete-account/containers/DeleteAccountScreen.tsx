import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/ui/Button';
import { Page } from '../../../components/ui/Page';
import { ResourceView } from '../../../components/ui/ResourceView';
import { useDeleteAccount } from '../../../hooks/account/useDeleteAccount';
import { useActionQuery } from '../../../hooks/useActionQuery';
import { useConfirm } from '../../../hooks/useConfirm';
import { accountText } from '../../../i18n/account';
import { BlockersNotice } from '../components/BlockersNotice';
import { DeletionSummary } from '../components/DeletionSummary';

const text = accountText.deletion;

export function DeleteAccountScreen() {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const blockers = useActionQuery('accounts.listDeletionBlockers', {});
  const deletion = useDeleteAccount();

  async function confirmAndDelete() {
    if (await requestConfirmation({ ...text.confirmation, isDestructive: true })) {
      deletion.mutate(undefined, { onError: blockers.retry });
    }
  }

  function openBookings() {
    navigation.navigate('Tabs', { screen: 'Bookings' }, { pop: true });
  }

  const deleteButton = blockers.data && (
    <Button
      variant="danger"
      label={text.submit}
      isLoading={deletion.isPending}
      disabledReason={blockers.data.length > 0 ? text.blockedReason : null}
      onPress={confirmAndDelete}
    />
  );

  return (
    <Page title={text.title} footer={deleteButton}>
      <ResourceView resource={blockers}>
        {(data) => (
          <>
            <BlockersNotice blockers={data} onViewBookings={openBookings} />
            <DeletionSummary />
          </>
        )}
      </ResourceView>
    </Page>
  );
}
