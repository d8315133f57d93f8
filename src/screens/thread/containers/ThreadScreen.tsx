import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { isDogInCare } from '../../../../domain/chat/contact';
import { buildThreadId, parseThreadId } from '../../../../domain/chat/thread';
import {
  findParty,
  getOtherParty,
  getPartyId,
  type Party,
  type PartyIds,
} from '../../../../domain/party';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { Page } from '../../../components/ui/Page';
import { StatusStrip } from '../../../components/ui/StatusStrip';
import { UserThumbnail } from '../../../components/ui/Thumbnail';
import { useBlock } from '../../../hooks/chat/useBlock';
import { useThread } from '../../../hooks/chat/useThread';
import { useUserId } from '../../../hooks/useCurrentUser';
import { useServerTime } from '../../../hooks/useServerTime';
import { chatText } from '../../../i18n/chat';
import { draftExtended } from '../../../store/chat/slice';
import { useAppDispatch } from '../../../store/hooks';
import { PinnedBooking } from './PinnedBooking';
import { ThreadComposer } from './ThreadComposer';
import { ThreadMenu } from './ThreadMenu';
import { ThreadMessages } from './ThreadMessages';

function ThreadPage({ partyIds, party }: { partyIds: PartyIds; party: Party }) {
  const threadId = buildThreadId(partyIds);
  const otherParty = getOtherParty(party);
  const dispatch = useAppDispatch();
  const now = useServerTime();
  const { thread, unreadMessages, unreadAtOpen, counterpart } = useThread(partyIds, party);
  const { isBlocked, setIsBlocked } = useBlock(getPartyId(partyIds, otherParty));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const inputRef = useRef<TextInput>(null);

  const counterpartName = counterpart?.displayName ?? chatText.title;
  const canSend = !isBlocked || isDogInCare(thread, now);

  function insertPrompt(text: string): void {
    dispatch(draftExtended({ threadId, text }));
    inputRef.current?.focus();
  }

  const blockedFooter = (
    <>
      <AppText variant="small" color="secondary" className="text-center">
        {chatText.block.blocked}
      </AppText>
      <Button variant="secondary" label={chatText.block.undo} onPress={() => setIsBlocked(false)} />
    </>
  );

  return (
    <Page
      layout="fill"
      title={counterpartName}
      subtitle={chatText.counterpartRoles[otherParty]}
      leading={<UserThumbnail url={counterpart?.photoUrl ?? null} size={40} />}
      actions={
        <IconButton
          variant="header"
          icon="ellipsis-vertical"
          label={chatText.menu.title}
          onPress={() => setIsMenuOpen(true)}
        />
      }
      footer={canSend ? <ThreadComposer threadId={threadId} inputRef={inputRef} /> : blockedFooter}
    >
      {isBlocked && canSend && (
        <StatusStrip tone="neutral" icon="ban" text={chatText.block.blockedInCare} />
      )}
      <PinnedBooking threadId={threadId} party={party} />
      <ThreadMessages
        threadId={threadId}
        thread={thread}
        unreadMessages={unreadMessages}
        unreadAtOpen={unreadAtOpen}
        party={party}
        counterpartName={counterpartName}
        canSend={canSend}
        onChoosePrompt={insertPrompt}
      />
      {isMenuOpen && (
        <ThreadMenu
          partyIds={partyIds}
          party={party}
          counterpartName={counterpartName}
          isBlocked={isBlocked}
          onChangeBlocked={setIsBlocked}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Page>
  );
}

export function ThreadScreen({ route }: StaticScreenProps<{ threadId: string }>): ReactElement {
  const navigation = useNavigation();
  const userId = useUserId();
  const { threadId } = route.params;
  const partyIds = parseThreadId(threadId);
  const party = partyIds && findParty(partyIds, userId);

  if (party && partyIds.ownerId !== partyIds.caregiverId) {
    return <ThreadPage key={threadId} partyIds={partyIds} party={party} />;
  }
  const { title, text, action } = chatText.notFound;
  return (
    <Page title={chatText.title}>
      <EmptyState tone="warning" icon="chatbubbles" title={title} text={text}>
        <Button
          label={action}
          onPress={() => navigation.navigate('Tabs', { screen: 'Inbox' }, { pop: true })}
        />
      </EmptyState>
    </Page>
  );
}
