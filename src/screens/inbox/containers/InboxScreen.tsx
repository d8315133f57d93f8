import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import type { Instant } from '../../../../domain/time';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Page } from '../../../components/ui/Page';
import { ResourceView } from '../../../components/ui/ResourceView';
import { INBOX_PAGE_SIZE, useInbox } from '../../../hooks/chat/useInbox';
import { useMode, useUserId } from '../../../hooks/useCurrentUser';
import { useServerTime } from '../../../hooks/useServerTime';
import { chatText } from '../../../i18n/chat';
import { commonText } from '../../../i18n/common';
import { selectOutboxMessages } from '../../../store/chat/selectors';
import { useAppSelector } from '../../../store/hooks';
import { InboxRow } from '../components/InboxRow';
import { buildInboxEntries, type InboxEntry } from '../inboxEntries';

// The most that `firestore.rules` lets one query return.
const MAX_THREAD_LIMIT = 500;
const LIST_PADDING = { paddingHorizontal: 20, paddingVertical: 14 };

function EmptyInbox() {
  const navigation = useNavigation();
  const mode = useMode();
  const { emptyTitle, emptyText, emptyAction } = chatText.inbox;
  return (
    <EmptyState icon="chatbubbles" title={emptyTitle} text={emptyText[mode]}>
      <Button
        label={emptyAction[mode]}
        onPress={() =>
          navigation.navigate('Tabs', { screen: mode === 'owner' ? 'Search' : 'Bookings' })
        }
      />
    </EmptyState>
  );
}

/** Selects its own draft, so that typing in a thread does not render the whole inbox under it. */
function InboxItem({ entry, now }: { entry: InboxEntry; now: Instant }) {
  const { threadId } = entry;
  const navigation = useNavigation();
  const draft = useAppSelector((state) => state.chat.drafts[threadId]);
  return (
    <View className="py-1.5">
      <InboxRow
        entry={entry}
        draft={draft}
        now={now}
        onPress={() => navigation.navigate('Thread', { threadId })}
      />
    </View>
  );
}

export function InboxScreen() {
  const userId = useUserId();
  const now = useServerTime();
  const [threadLimit, setThreadLimit] = useState(INBOX_PAGE_SIZE);
  const inbox = useInbox(threadLimit);
  const outboxMessages = useAppSelector(selectOutboxMessages);
  const counterparts = useAppSelector((state) => state.chat.counterparts);

  const threads = inbox.data ?? [];
  const entries = buildInboxEntries({ userId, threads, outboxMessages, counterparts, now });
  const hasData = inbox.data !== undefined || entries.length > 0;

  function loadMoreThreads(): void {
    if (threads.length < threadLimit) return;
    setThreadLimit(Math.min(threadLimit + INBOX_PAGE_SIZE, MAX_THREAD_LIMIT));
  }

  return (
    <Page title={commonText.tabs.Inbox} layout="fill">
      <ResourceView resource={{ ...inbox, data: hasData ? entries : undefined }} padded>
        {(data) => (
          <FlashList
            data={data}
            keyExtractor={({ threadId }) => threadId}
            contentContainerStyle={LIST_PADDING}
            // A thread that moves to the top must come into view, not push the list down.
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={loadMoreThreads}
            ListEmptyComponent={EmptyInbox}
            renderItem={({ item }) => <InboxItem entry={item} now={now} />}
          />
        )}
      </ResourceView>
    </Page>
  );
}
