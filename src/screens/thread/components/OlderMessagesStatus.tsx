import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Spinner } from '../../../components/ui/Spinner';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { chatText } from '../../../i18n/chat';

interface OlderMessagesStatusProps {
  hasOlder: boolean;
  isLoading: boolean;
  onLoad: () => void;
}

function LoadControl({ isLoading, onLoad }: Omit<OlderMessagesStatusProps, 'hasOlder'>) {
  const isOnline = useIsOnline();
  if (isLoading) return <Spinner />;
  if (isOnline) {
    return (
      <Button variant="text" size="compact" label={chatText.list.loadOlder} onPress={onLoad} />
    );
  }
  return (
    <AppText variant="detail" color="secondary" className="text-center">
      {chatText.list.olderOffline}
    </AppText>
  );
}

/** Keeps one height in every state, so that the messages below it never move. */
export function OlderMessagesStatus({ hasOlder, ...controlProps }: OlderMessagesStatusProps) {
  return (
    <View className="h-12 items-center justify-center">
      {hasOlder && <LoadControl {...controlProps} />}
    </View>
  );
}
