import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const SELECTION_ROLES: Role[] = ['checkbox', 'radio', 'switch', 'tab'];

function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** react-native-web activates only buttons with Space. ARIA expects it of selection controls too. */
export function getSpaceKeyProps(role: Role) {
  return SELECTION_ROLES.includes(role) ? { onKeyDown: clickOnSpace } : {};
}
