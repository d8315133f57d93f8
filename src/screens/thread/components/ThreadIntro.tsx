import { View } from 'react-native';

import type { Party } from '../../../../domain/party';
import { CARE_TOPICS } from '../../../components/chat/SharedDogCard';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Touchable } from '../../../components/ui/Touchable';
import { chatText } from '../../../i18n/chat';

interface ThreadIntroProps {
  party: Party;
  /** Null if the user cannot write. */
  onChoosePrompt: ((text: string) => void) | null;
}

/** The start of every thread: what to agree on, and where to pay. */
export function ThreadIntro({ party, onChoosePrompt }: ThreadIntroProps) {
  const { title, text, payment, prompts } = chatText.intro;
  return (
    <View className="gap-3 pb-3">
      {onChoosePrompt && (
        <Card className="gap-1">
          <AppText role="heading" aria-level={2} variant="heading">
            {title}
          </AppText>
          <AppText variant="small" color="secondary">
            {text}
          </AppText>
          <View className="mt-2 flex-row flex-wrap gap-2">
            {CARE_TOPICS.map(({ topic, icon }) => (
              <Touchable
                key={topic}
                onPress={() => onChoosePrompt(prompts[party][topic])}
                className="grow items-center gap-1 rounded-xl border border-border p-2"
              >
                <Icon name={icon} color="brand" />
                <AppText variant="detailStrong">{chatText.dogCard.topics[topic]}</AppText>
              </Touchable>
            ))}
          </View>
        </Card>
      )}
      <Notice icon="shield-checkmark" text={payment} />
    </View>
  );
}
