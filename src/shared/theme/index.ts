export { getForegroundColor, getIdentityTint } from './colors';
export type { ForegroundColor, TintName } from './colors';
export { createStyles, ThemeProvider, useTheme } from './ThemeProvider';
export { ANIMATION_DURATION_MS, radius, size, spacing } from './tokens';
export { fontFamilies, fontSources, typography } from './typography';
export type { FontWeight, TextVariant } from './typography';
