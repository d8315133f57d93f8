import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Booking } from '../../../../domain/booking';
import { isStay } from '../../../../domain/schedule';
import type { LocationAccess } from '../../../../domain/tracking/locationAccess';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import {
  useLocationAccess,
  useLocationAccessRequest,
} from '../../../hooks/tracking/useLocationAccess';
import { activeServiceText } from '../../../i18n/activeService';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { backgroundToggled } from '../../../store/tracking/trackingSlice';
import { PermissionExplanation } from '../components/PermissionExplanation';
import { SharingStatus } from './SharingStatus';

const text = activeServiceText.sharing;

const TOGGLE_STATES: readonly LocationAccess[] = [
  'backgroundPrompt',
  'backgroundDenied',
  'granted',
];

/** The state of location sharing, its toggle, and the explanation before each system prompt. */
export function LocationSharing({ booking }: { booking: Booking }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const dispatch = useAppDispatch();
  const access = useLocationAccess();
  const accessRequest = useLocationAccessRequest();
  const [isForegroundDeclined, setIsForegroundDeclined] = useState(false);

  const isWalk = !isStay(booking.service);
  const needsBackground = useAppSelector(
    (state) => isWalk && state.tracking.foregroundOnlyBookingId !== booking.id,
  );
  if (!access) return null;

  const problem = text.accessProblems[access];
  const isExplanationOpen =
    (access === 'foregroundPrompt' && !isForegroundDeclined) ||
    (access === 'backgroundPrompt' && needsBackground);

  const toggleBackground = (isEnabled: boolean) => {
    dispatch(backgroundToggled({ bookingId: booking.id, isEnabled }));
    if (isEnabled && access === 'backgroundDenied') accessRequest.mutate(access);
  };
  const declinePrompt = () => {
    if (access === 'backgroundPrompt') toggleBackground(false);
    else setIsForegroundDeclined(true);
  };
  const acceptPrompt = () => {
    // Android can ask again after one refusal, which must not reopen the explanation.
    accessRequest.mutate(access, {
      onSettled(newAccess = access) {
        if (newAccess === access) declinePrompt();
      },
    });
  };
  const resolveProblem = () => {
    if (access === 'foregroundPrompt') setIsForegroundDeclined(false);
    else accessRequest.mutate(access);
  };

  return (
    <Section
      title={text.title}
      action={
        <Button
          variant="text"
          size="compact"
          label={text.openMap}
          onPress={() => navigation.navigate('LiveMap', { bookingId: booking.id })}
        />
      }
    >
      <Card className="gap-3">
        <SharingStatus booking={booking} />
        {problem && (
          <Notice tone="warning" icon="warning" text={problem.text}>
            <Button size="compact" label={problem.action} onPress={resolveProblem} />
          </Notice>
        )}
        {isWalk && TOGGLE_STATES.includes(access) && (
          <SwitchRow
            label={text.toggle}
            hint={access === 'backgroundDenied' ? text.toggleDeniedHint : text.toggleHint}
            value={access === 'granted' && needsBackground}
            onChange={toggleBackground}
          />
        )}
      </Card>
      {isExplanationOpen && isFocused && (
        <PermissionExplanation
          prompt={access}
          ownerName={booking.owner.displayName}
          isRequesting={accessRequest.isPending}
          onAccept={acceptPrompt}
          onDecline={declinePrompt}
        />
      )}
    </Section>
  );
}
