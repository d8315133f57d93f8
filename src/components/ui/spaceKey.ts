import type { Role } from 'react-native';

/** A phone's system activates the focused control for a hardware keyboard. */
export function getSpaceKeyProps(_role: Role) {
  return {};
}
