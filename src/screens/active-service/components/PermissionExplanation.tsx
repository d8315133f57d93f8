import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { FactRow } from '../../../components/ui/FactRow';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Sheet } from '../../../components/ui/Sheet';
import { activeServiceText } from '../../../i18n/activeService';

const text = activeServiceText.explanation;

interface PermissionExplanationProps {
  prompt: 'foregroundPrompt' | 'backgroundPrompt';
  ownerName: string;
  isRequesting: boolean;
  onAccept: () => void;
  onDecline: () => void;
}

/** Says why the app needs the location, before the system asks for it. */
export function PermissionExplanation({
  prompt,
  ownerName,
  isRequesting,
  onAccept,
  onDecline,
}: PermissionExplanationProps) {
  const { title, reason, instruction } = text[prompt];
  return (
    <Sheet
      title={title}
      onClose={onDecline}
      footer={
        <>
          <Button label={text.accept} isLoading={isRequesting} onPress={onAccept} />
          <Button variant="text" size="compact" label={text.decline} onPress={onDecline} />
        </>
      }
    >
      <View className="flex-row items-center gap-4">
        <View className="h-16 w-16 items-center justify-center rounded-full bg-live-tint">
          <Icon name={prompt === 'foregroundPrompt' ? 'navigate' : 'walk'} size={32} color="live" />
        </View>
        <AppText className="flex-1">{reason(ownerName)}</AppText>
      </View>
      <FactRow icon="time" {...text.duration} />
      <FactRow icon="lock-closed" {...text.audience} />
      <Notice text={instruction} />
    </Sheet>
  );
}
