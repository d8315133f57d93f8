import Svg, { Path } from 'react-native-svg';

import { LOGO_PATH } from '../../theme/logo';
import { usePalette, type ColorToken } from '../../theme/theme';

export function Logo({ size, color = 'on-header' }: { size: number; color?: ColorToken }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path d={LOGO_PATH} fill={usePalette()[color]} fillRule="evenodd" />
    </Svg>
  );
}
