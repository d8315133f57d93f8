import { Pressable, type PressableProps } from 'react-native';

import { getSpaceKeyProps } from './spaceKey';

/** The base of every control: it has a role, and shows that it was pressed. */
export function Touchable({ role = 'button', className = '', ...props }: PressableProps) {
  return (
    <Pressable
      role={role}
      className={`active:opacity-70 ${className}`}
      {...getSpaceKeyProps(role)}
      {...props}
    />
  );
}
