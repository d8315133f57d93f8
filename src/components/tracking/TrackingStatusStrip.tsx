import { useNavigation, useRoute } from '@react-navigation/native';

import { trackingText } from '../../i18n/tracking';
import { useAppSelector } from '../../store/hooks';
import { StatusStrip } from '../ui/StatusStrip';
import { TONES } from '../ui/tones';
import { Touchable } from '../ui/Touchable';

/** Tells a caregiver on every page whether their location is being shared. */
export function TrackingStatusStrip() {
  const navigation = useNavigation();
  const route = useRoute();
  const { mode, targets } = useAppSelector((state) => state.tracking.sharing);
  const bookingId = targets[0]?.bookingId;
  if (!bookingId) return null;

  const text = trackingText.strip[mode];
  const isSharing = mode !== 'unavailable';
  const tone = isSharing ? 'live' : 'warning';
  const strip = <StatusStrip tone={tone} icon={isSharing ? 'navigate' : 'warning'} text={text} />;
  const params: { bookingId?: string } | undefined = route.params;
  const isTargetOpen = targets.some((target) => target.bookingId === params?.bookingId);
  if (route.name === 'ActiveService' && isTargetOpen) return strip;

  return (
    <Touchable
      aria-label={`${text}. ${trackingText.link.openService}`}
      onPress={() => navigation.navigate('ActiveService', { bookingId }, { pop: true })}
      className={`min-h-11 justify-center ${TONES[tone].className}`}
    >
      {strip}
    </Touchable>
  );
}
