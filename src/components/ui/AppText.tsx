import { Text, type TextProps } from 'react-native';

import { usePalette, type ColorToken } from '../../theme/theme';

const VARIANT_CLASSES = {
  display: 'font-heavy text-4xl leading-[48px]',
  title: 'font-heavy text-2xl',
  heading: 'font-heavy text-lg',
  body: 'font-regular text-base',
  bodyStrong: 'font-strong text-base',
  small: 'font-regular text-sm',
  smallStrong: 'font-strong text-sm',
  detail: 'font-regular text-xs',
  detailStrong: 'font-strong text-xs',
};

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorToken;
}

/** `variant` and `color` set the type. `className` is for layout only. */
export function AppText({
  variant = 'body',
  color = 'primary',
  className = '',
  style,
  ...props
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: palette[color] }, style]}
      {...props}
    />
  );
}

/** Shrinks a single word or amount to fit, because wrapping would split it. Other text wraps. */
export function getWordFitProps(text: string): TextProps {
  return text.includes(' ') ? {} : { numberOfLines: 1, adjustsFontSizeToFit: true };
}
