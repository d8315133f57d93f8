import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { PARTIES, type Party } from '../../../../domain/party';
import { Button } from '../../../components/ui/Button';
import type { IconName } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { PillGroup } from '../../../components/ui/Pill';
import { Section } from '../../../components/ui/Section';
import { useActionMutation } from '../../../hooks/useActionMutation';
import { useCurrentUser, useMode } from '../../../hooks/useCurrentUser';
import { accountText } from '../../../i18n/account';
import { useAppDispatch } from '../../../store/hooks';
import { modeSelected } from '../../../store/session';

const text = accountText.profile;

const ROLE_ICONS: Record<Party, IconName> = { owner: 'paw', caregiver: 'home' };
const MODE_OPTIONS = PARTIES.map((party) => ({
  value: party,
  label: text.modes[party],
  icon: ROLE_ICONS[party],
}));

/** Switches mode for a user with both roles, and offers the other role to a user with one. */
export function RoleSection() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { roles } = useCurrentUser();
  const mode = useMode();
  const addRole = useActionMutation('accounts.addRole');

  const missingRole = PARTIES.find((party) => !roles.includes(party));
  // Waits for the profile's listener, since the next screen needs the role to be in the profile.
  const addedRole = missingRole ? undefined : addRole.variables?.role;

  useEffect(() => {
    if (!addedRole) return;
    dispatch(modeSelected(addedRole));
    navigation.navigate(addedRole === 'owner' ? 'NewDog' : 'CaregiverSetup');
  }, [addedRole, dispatch, navigation]);

  if (!missingRole) {
    return (
      <Section title={text.modeTitle}>
        <PillGroup
          label={text.modeTitle}
          options={MODE_OPTIONS}
          value={mode}
          onChange={(party) => dispatch(modeSelected(party))}
        />
      </Section>
    );
  }

  const { action, ...invitation } = text.addRole[missingRole];
  return (
    <Notice icon={ROLE_ICONS[missingRole]} {...invitation}>
      <Button
        size="compact"
        label={action}
        isLoading={addRole.isPending || addRole.isSuccess}
        onPress={() => addRole.mutate({ role: missingRole })}
      />
    </Notice>
  );
}
