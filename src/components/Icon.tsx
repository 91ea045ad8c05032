import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { type ColorName, type TintName, useTheme } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Uses the tint's text color, and overrides `color`. */
  tint?: TintName;
}

/** A decorative Ionicons glyph, hidden from screen readers. */
export function Icon({ name, size = 20, color = 'textSecondary', tint }: IconProps): ReactElement {
  const { colors, tints } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={tint ? tints[tint].text : colors[color]} />;
}
