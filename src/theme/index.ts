export { createStyles } from './createStyles';
export { opacity, radius, shadows, sizes, spacing } from './geometry';
export { TextScaleContext, useFontScale, useIsLargeText } from './textScale';
export { type ColorName, darkTheme, lightTheme, type Theme, type Tint, type TintName } from './themes';
export { fontAssets, fonts, type TextVariant, typography } from './typography';
export { useTheme } from './useTheme';
