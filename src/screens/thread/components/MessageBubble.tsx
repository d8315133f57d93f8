import { View } from 'react-native';

import { AppError } from '../../../../domain/errors';
import { toTimeOfDay } from '../../../../domain/time';
import { DeliveryIcon } from '../../../components/chat/DeliveryIcon';
import { FailedItemActions } from '../../../components/chat/FailedItemActions';
import { SharedDogCard } from '../../../components/chat/SharedDogCard';
import { AppText } from '../../../components/ui/AppText';
import { chatText } from '../../../i18n/chat';
import { describeError } from '../../../i18n/errors';
import type { DisplayMessage } from '../../../store/chat/selectors';
import { MessagePhoto } from './MessagePhoto';

const APPEARANCES = {
  received: { className: 'border-border bg-card', color: 'primary', detailColor: 'secondary' },
  own: { className: 'border-header bg-header', color: 'on-header', detailColor: 'on-header' },
  failed: { className: 'border-danger bg-danger-tint', color: 'primary', detailColor: 'danger' },
} as const;

interface MessageBubbleProps {
  message: DisplayMessage;
  counterpartName: string;
  /** The last bubble of a run by one sender has a tail, and more space below it. */
  endsGroup: boolean;
  onOpenPhoto: (messageId: string) => void;
}

export function MessageBubble(props: MessageBubbleProps) {
  const { message, counterpartName, endsGroup, onOpenPhoto } = props;
  const { id, body, photo, dogCard, status, failure } = message;

  const ownAppearance = failure ? APPEARANCES.failed : APPEARANCES.own;
  const { className, color, detailColor } = status ? ownAppearance : APPEARANCES.received;
  const tailClass = status ? 'rounded-br' : 'rounded-bl';
  const time = toTimeOfDay(message.sentAt);
  const details = status ? [chatText.you, time, chatText.status[status]] : [counterpartName, time];

  return (
    <View
      className={`gap-1 ${status ? 'items-end' : 'items-start'} ${endsGroup ? 'pb-2.5' : 'pb-0.5'}`}
    >
      <View
        testID="message"
        className={`max-w-[78%] rounded-2xl border p-[3px] ${className} ${endsGroup ? tailClass : ''} ${photo || dogCard ? 'w-72' : ''}`}
      >
        {photo && <MessagePhoto message={message} onOpen={() => onOpenPhoto(id)} />}
        {dogCard && <SharedDogCard card={dogCard} />}
        <View className="flex-row flex-wrap items-end gap-x-2 px-2 py-1">
          {body !== '' && (
            <AppText selectable color={color} className="max-w-full">
              {body}
            </AppText>
          )}
          <View
            accessible
            role="img"
            aria-label={details.join(', ')}
            className="ml-auto flex-row items-center gap-1"
          >
            <AppText variant="detail" color={detailColor}>
              {time}
            </AppText>
            {status && (
              <DeliveryIcon status={status} color={status === 'read' ? 'read' : detailColor} />
            )}
          </View>
        </View>
      </View>

      {failure && (
        <>
          <AppText
            role="alert"
            variant="detailStrong"
            color="danger"
            className="max-w-[78%] text-right"
          >
            {`${chatText.status.failed}. ${describeError(new AppError(failure.code, failure.details))}`}
          </AppText>
          <FailedItemActions itemId={id} />
        </>
      )}
    </View>
  );
}
