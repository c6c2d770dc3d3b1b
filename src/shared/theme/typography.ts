import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import type { TextStyle } from 'react-native';

export const fontSources = { Onest_400Regular, Onest_500Medium, Onest_600SemiBold, Onest_700Bold };

/** Each weight is its own family: Android ignores `fontWeight` for a font loaded at run time. */
export const fontFamilies = {
  regular: 'Onest_400Regular',
  medium: 'Onest_500Medium',
  semibold: 'Onest_600SemiBold',
  bold: 'Onest_700Bold',
} satisfies Record<string, keyof typeof fontSources>;
export type FontWeight = keyof typeof fontFamilies;

function createTextStyle(fontSize: number, lineHeight: number, weight: FontWeight) {
  return { fontSize, lineHeight, fontFamily: fontFamilies[weight] };
}

export const typography = {
  brand: createTextStyle(32, 40, 'bold'),
  display: createTextStyle(26, 32, 'bold'),
  title: createTextStyle(20, 26, 'semibold'),
  cardTitle: createTextStyle(18, 24, 'semibold'),
  headline: createTextStyle(16, 22, 'semibold'),
  reading: createTextStyle(16, 24, 'regular'),
  body: createTextStyle(15, 22, 'regular'),
  label: createTextStyle(14, 20, 'semibold'),
  meta: createTextStyle(13, 18, 'medium'),
  chip: createTextStyle(12, 16, 'semibold'),
  overline: {
    ...createTextStyle(12, 16, 'semibold'),
    textTransform: 'uppercase',
    letterSpacing: 0.4,
  },
  caption: createTextStyle(11, 14, 'medium'),
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
