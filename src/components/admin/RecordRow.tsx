import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Card, PressableCard } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { TONES, type Tone } from '../ui/tones';

const CARD_CLASSES = 'grow flex-row gap-3';

interface RecordRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  details: string[];
  /** What a person wrote about the record. */
  note: string | null;
  noteLineLimit?: number;
  onPress?: () => void;
}

/** An incident or an audit entry in a list. It is a control only if it has `onPress`. */
export function RecordRow({ title, details, note, onPress, ...props }: RecordRowProps) {
  const tone = TONES[props.tone];
  const content = (
    <>
      <View className={`h-11 w-11 items-center justify-center rounded-xl ${tone.className}`}>
        <Icon name={props.icon} size={22} color={tone.color} />
      </View>
      <View className="flex-1 gap-0.5">
        <AppText variant="bodyStrong">{title}</AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="small" color="secondary">
            {detail}
          </AppText>
        ))}
        {Boolean(note) && (
          <AppText variant="small" numberOfLines={props.noteLineLimit} className="pt-1">
            {note}
          </AppText>
        )}
      </View>
    </>
  );
  if (!onPress) return <Card className={CARD_CLASSES}>{content}</Card>;

  return (
    <PressableCard
      label={[title, ...details, note].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      className={CARD_CLASSES}
    >
      {content}
      <View className="justify-center">
        <Icon name="chevron-forward" />
      </View>
    </PressableCard>
  );
}
