import { View } from 'react-native';

import type { Message } from '../../../domain/chat/message';
import type { Incident } from '../../../domain/incident';
import { useListener } from '../../hooks/useListener';
import { chatText } from '../../i18n/chat';
import { formatDateTime } from '../../i18n/format';
import { createDocumentSource } from '../../services/listeners';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { MediaImage } from '../ui/MediaImage';
import { Notice } from '../ui/Notice';
import { ResourceView } from '../ui/ResourceView';
import { Section } from '../ui/Section';
import { SharedDogCard } from './SharedDogCard';

const { excerpt: text } = chatText;

function QuotedMessage({ message, isReporter }: { message: Message; isReporter: boolean }) {
  const { body, photo, dogCard, sentAt } = message;
  return (
    <View className="gap-1">
      <AppText variant="detailStrong" color={isReporter ? 'secondary' : 'danger'}>
        {`${isReporter ? text.reporter : text.reported} · ${formatDateTime(sentAt)}`}
      </AppText>
      {photo && (
        <MediaImage
          url={photo.url}
          label={text.photo}
          contentFit="contain"
          className="h-72 rounded-xl"
        />
      )}
      {dogCard && <SharedDogCard card={dogCard} />}
      {body !== '' && <AppText selectable>{body}</AppText>}
    </View>
  );
}

/** For operators: the messages that came with a chat report. */
export function ChatExcerptView({ incident }: { incident: Incident }) {
  const resource = useListener({
    ...createDocumentSource('chatExcerpts', incident.id),
    cacheKey: null,
  });
  return (
    <Section title={text.title}>
      <ResourceView resource={resource}>
        {(excerpt) =>
          excerpt ? (
            <Card className="gap-4">
              {excerpt.messages.map((message) => (
                <QuotedMessage
                  key={message.id}
                  message={message}
                  isReporter={message.senderId === incident.reporterId}
                />
              ))}
            </Card>
          ) : (
            <Notice tone="neutral" text={text.deleted} />
          )
        }
      </ResourceView>
    </Section>
  );
}
