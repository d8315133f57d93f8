import { useEffect, type PropsWithChildren } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { ColorSchemeContext, ThemeScope } from '../../theme/theme';

/** Follows the system's color scheme unless the user has saved an override. */
export function ThemeRoot({ children }: PropsWithChildren) {
  const preference = useAppSelector((state) => state.settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // The keyboard, the photo picker and Android's navigation bar follow the native color scheme.
  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  return (
    <ColorSchemeContext value={preference === 'system' ? systemScheme : preference}>
      <ThemeScope>{children}</ThemeScope>
    </ColorSchemeContext>
  );
}
