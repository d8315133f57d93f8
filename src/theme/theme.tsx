import { vars } from 'nativewind';
import { createContext, useContext, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import palettes from './colors.json';

export type ColorScheme = keyof typeof palettes;
export type ColorToken = keyof typeof palettes.light;
export type Palette = Record<ColorToken, string>;

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** For props that take a color value. Everything else uses token classes such as `bg-card`. */
export function usePalette(): Palette {
  return palettes[useContext(ColorSchemeContext)];
}

function toCssVariables(palette: Palette) {
  const entries = Object.entries(palette).map(([token, color]) => [`--color-${token}`, color]);
  return vars(Object.fromEntries(entries));
}

const CSS_VARIABLES = {
  light: toCssVariables(palettes.light),
  dark: toCssVariables(palettes.dark),
};

/** Defines the color variables. A Modal needs its own, since on the web it renders in a portal. */
export function ThemeScope({ children }: PropsWithChildren) {
  return (
    <View className="flex-1" style={CSS_VARIABLES[useContext(ColorSchemeContext)]}>
      {children}
    </View>
  );
}
