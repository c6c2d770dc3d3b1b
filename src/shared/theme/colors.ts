/** The colours that are the same in both themes. */
const brandColors = {
  primary: '#D32F35',
  gradientEnd: '#A11D3B',
  onPrimary: '#FFFFFF',
  /** A control's fill on the header gradient. */
  onPrimaryFill: 'rgba(0, 0, 0, 0.22)',
  onPrimaryMark: '#FCD34D',
  onPrimaryRing: 'rgba(255, 255, 255, 0.35)',
  onPrimaryPattern: 'rgba(255, 255, 255, 0.07)',
  backdrop: 'rgba(8, 12, 20, 0.55)',
  onToastSuccess: '#6EE7B7',
  onToastError: '#FFB4B4',
  viewerBackground: '#000000',
  shadow: 'rgba(17, 24, 39, 0.12)',
};

const lightColors = {
  ...brandColors,
  background: '#F7F8FA',
  surface: '#FFFFFF',
  field: '#F1F3F6',
  border: '#E5E7EB',
  text: '#111827',
  muted: '#5B6472',
  accent: '#D32F35',
  link: '#1D4ED8',
  skeleton: '#E9ECF1',
  selectedSegment: '#FFFFFF',
  switchTrack: '#8B94A3',
  chatBackground: '#EEF0F4',
  outgoingBubble: '#D6E6FF',
  toast: '#111827',
};
type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...brandColors,
  background: '#111827',
  surface: '#1F2937',
  field: '#2B3646',
  border: '#334052',
  text: '#F9FAFB',
  muted: '#A8B1BF',
  accent: '#FF8585',
  link: '#93C5FD',
  skeleton: '#2B3646',
  selectedSegment: '#4B586C',
  switchTrack: '#6B7687',
  chatBackground: '#0C121D',
  outgoingBubble: '#1E3A5F',
  toast: '#334052',
};

const lightTints = {
  blue: { fill: '#E3EDFE', text: '#1D4ED8' },
  amber: { fill: '#FEF0D2', text: '#92400E' },
  green: { fill: '#DCF5EA', text: '#046C4E' },
  red: { fill: '#FDE8E8', text: '#B91C24' },
  gray: { fill: '#F1F3F6', text: '#5B6472' },
  violet: { fill: '#EEE8FE', text: '#6D28D9' },
  cyan: { fill: '#DDF3F8', text: '#0E7490' },
  pink: { fill: '#FCE7F1', text: '#BE185D' },
};
export type TintName = keyof typeof lightTints;

const darkTints: typeof lightTints = {
  blue: { fill: '#1C3050', text: '#93C5FD' },
  amber: { fill: '#43351A', text: '#FCD34D' },
  green: { fill: '#143D35', text: '#6EE7B7' },
  red: { fill: '#4A2229', text: '#FFB4B4' },
  gray: { fill: '#2B3646', text: '#A8B1BF' },
  violet: { fill: '#322A57', text: '#C4B5FD' },
  cyan: { fill: '#153B48', text: '#67E8F9' },
  pink: { fill: '#482440', text: '#F9A8D4' },
};

export interface Theme {
  name: 'light' | 'dark';
  colors: Record<ColorName, string>;
  tints: typeof lightTints;
}

export const themes: Record<Theme['name'], Theme> = {
  light: { name: 'light', colors: lightColors, tints: lightTints },
  dark: { name: 'dark', colors: darkColors, tints: darkTints },
};

/** A semantic colour, or the text colour of a tint. */
export type ForegroundColor = ColorName | TintName;

function isTintName(color: ForegroundColor): color is TintName {
  return color in lightTints;
}

export function getForegroundColor(theme: Theme, color: ForegroundColor): string {
  return isTintName(color) ? theme.tints[color].text : theme.colors[color];
}

const IDENTITY_TINTS = ['blue', 'amber', 'green', 'red', 'violet', 'cyan', 'pink'] as const;

/** Returns the stable tint of an employee or a group, for its avatar and sender name. */
export function getIdentityTint(id: string): TintName {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return IDENTITY_TINTS[checksum % IDENTITY_TINTS.length] ?? 'gray';
}
