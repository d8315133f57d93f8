import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { buildThreadId } from '../../../../domain/chat/thread';
import type { Party, PartyIds } from '../../../../domain/party';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Sheet } from '../../../components/ui/Sheet';
import { useDogSharing } from '../../../hooks/chat/useDogSharing';
import { chatText } from '../../../i18n/chat';
import { commonText } from '../../../i18n/common';
import { ReportForm } from './ReportForm';

const { menu, block, report, dogCard } = chatText;

interface ThreadMenuProps {
  partyIds: PartyIds;
  party: Party;
  counterpartName: string;
  isBlocked: boolean;
  onChangeBlocked: (isBlocked: boolean) => void;
  onClose: () => void;
}

/** Every step is in one Sheet, because iOS presents one modal at a time. */
export function ThreadMenu(props: ThreadMenuProps) {
  const { partyIds, party, counterpartName, isBlocked, onChangeBlocked, onClose } = props;
  const navigation = useNavigation();
  const threadId = buildThreadId(partyIds);
  const { dogs, shareDog } = useDogSharing(threadId, party);
  const [step, setStep] = useState<'options' | 'block' | 'report'>('options');
  const [hasReportComment, setHasReportComment] = useState(false);
  const titles = {
    options: menu.title,
    block: block.title(counterpartName),
    report: report.title(counterpartName),
  };

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  function openProfile(): void {
    navigation.navigate('Caregiver', { caregiverId: partyIds.caregiverId }, { pop: true });
  }

  return (
    <Sheet title={titles[step]} hasUnsavedChanges={hasReportComment} onClose={onClose}>
      {step === 'options' && (
        <>
          {party === 'owner' && (
            <LinkRow
              icon="person"
              title={menu.viewProfile}
              onPress={() => closeAndRun(openProfile)}
            />
          )}
          {dogs.map((dog) => (
            <LinkRow
              key={dog.id}
              icon="paw"
              title={dogCard.share(dog.name)}
              onPress={() => closeAndRun(() => shareDog(dog))}
            />
          ))}
          <LinkRow
            icon="flag"
            tone="warning"
            title={report.action}
            subtitle={report.summary}
            onPress={() => setStep('report')}
          />
          {isBlocked ? (
            <LinkRow
              icon="lock-open"
              title={block.undo}
              onPress={() => closeAndRun(() => onChangeBlocked(false))}
            />
          ) : (
            <LinkRow
              icon="ban"
              tone="danger"
              title={block.action}
              subtitle={block.summary}
              onPress={() => setStep('block')}
            />
          )}
        </>
      )}
      {step === 'block' && (
        <>
          <AppText color="secondary">{block.text}</AppText>
          <Button
            variant="danger"
            label={block.action}
            onPress={() => closeAndRun(() => onChangeBlocked(true))}
          />
          <Button variant="secondary" label={commonText.cancel} onPress={onClose} />
        </>
      )}
      {step === 'report' && (
        <ReportForm threadId={threadId} onHasCommentChange={setHasReportComment} onSent={onClose} />
      )}
    </Sheet>
  );
}
