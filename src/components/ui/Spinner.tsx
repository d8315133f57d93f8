import { ActivityIndicator } from 'react-native';

import { commonText } from '../../i18n/common';
import { usePalette, type ColorToken } from '../../theme/theme';

export function Spinner({ color = 'brand' }: { color?: ColorToken }) {
  return <ActivityIndicator color={usePalette()[color]} aria-label={commonText.loading} />;
}
