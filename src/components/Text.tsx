import { type ReactElement, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  TextScaleContext,
  type TextVariant,
  type TintName,
  typography,
  useTheme,
} from '../theme';

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  sectionLabel: 'textSecondary',
  secondary: 'textSecondary',
  caption: 'textMuted',
};

/** Variants that are already large grow less, so that a word still fits on one line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { heading: 1.5, display: 1.4, timer: 1.1 };

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Uses the tint's text color, and overrides `color`. */
  tint?: TintName;
  align?: 'left' | 'center' | 'right';
}

/** Text in one of the theme's type styles and colors. */
export function Text({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'text',
  tint,
  align,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant],
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors, tints } = useTheme();
  const scale = Math.min(use(TextScaleContext), maxFontSizeMultiplier ?? Infinity);
  const { fontSize = typography[variant].fontSize, lineHeight = typography[variant].lineHeight } =
    StyleSheet.flatten(style) ?? {};

  return (
    <NativeText
      {...textProps}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        typography[variant],
        { color: tint ? tints[tint].text : colors[color], textAlign: align },
        style,
        { fontSize: fontSize * scale, lineHeight: lineHeight * scale },
      ]}
    />
  );
}
