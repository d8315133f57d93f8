import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useContext, useMemo } from 'react';

import { commonText } from '../i18n/common';
import { ColorSchemeContext, usePalette } from '../theme/theme';

function formatDocumentTitle(options?: { title?: string }): string {
  return options?.title ? `${options.title} · ${commonText.appName}` : commonText.appName;
}

/**
 * The theme, deep links and page titles of a navigation container. `initialRouteName` goes under a
 * screen that a link opens, so that Back always has somewhere to go.
 */
export function useContainerProps(initialRouteName?: string) {
  const baseTheme = useContext(ColorSchemeContext) === 'dark' ? DarkTheme : DefaultTheme;
  const { page } = usePalette();

  return useMemo(
    () => ({
      theme: { ...baseTheme, colors: { ...baseTheme.colors, background: page } },
      linking: {
        enabled: true,
        prefixes: [Linking.createURL('/')],
        config: { initialRouteName },
        // `launchPath.ts` follows the launch link once. The default would follow it at every sign-in.
        getInitialURL: () => null,
      },
      documentTitle: { formatter: formatDocumentTitle },
    }),
    [baseTheme, page, initialRouteName],
  );
}
