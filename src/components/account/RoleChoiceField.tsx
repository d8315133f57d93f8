import type { RoleChoice } from '../../../domain/user';
import { signInText } from '../../i18n/signIn';
import { roleChosen } from '../../store/account/signIn';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { ChoiceCards, type ChoiceCardOption } from './ChoiceCards';

const ROLE_OPTIONS: ChoiceCardOption<RoleChoice>[] = [
  { value: 'owner', label: signInText.roles.owner, icon: 'paw' },
  { value: 'caregiver', label: signInText.roles.caregiver, icon: 'home' },
  { value: 'both', label: signInText.roles.both, icon: 'heart' },
];

/** The choice is kept in the store, which carries it from Welcome to profile setup. */
export function RoleChoiceField() {
  const dispatch = useAppDispatch();
  const roleChoice = useAppSelector((state) => state.signIn.roleChoice);
  return (
    <ChoiceCards
      label={signInText.roleQuestion}
      options={ROLE_OPTIONS}
      value={roleChoice}
      onChange={(choice) => dispatch(roleChosen(choice))}
    />
  );
}
